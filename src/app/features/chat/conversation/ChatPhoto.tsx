import { imageOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { t } from '../../../../contract/language/words.ts';
import { PHOTO_SIZES_PX } from '../../../../contract/media.ts';
import { useObjectUrl } from '../../../runtime/object-url.ts';
import { Icon } from '../../../ui/controls/Icon.tsx';
import { Sheet } from '../../../ui/layout/Sheet.tsx';
import { useChatPhoto } from '../on-device/photos.ts';

function Frame({ source, isError }: { source: string | undefined; isError?: boolean }): ReactNode {
  // Most browsers cannot draw a HEIC until the server has converted it.
  const [undrawable, setUndrawable] = useState<string>();
  return (
    <span className="bubble-photo">
      {source && source !== undrawable ? (
        <img src={source} alt={t('Shared in the chat')} onError={() => setUndrawable(source)} />
      ) : (
        <>
          <Icon icon={imageOutline} />
          {isError ? t('Photo not loaded yet') : t('Photo')}
        </>
      )}
    </span>
  );
}

/** A long picture scrolls along its length, since it could not be read if all of it had to fit. */
function Whole({ source }: { source: string | undefined }): ReactNode {
  const [ratio, setRatio] = useState(1);
  const shape = (ratio > 2 && 'wide') || (ratio < 1 / 2 && 'tall') || 'usual';
  return (
    // biome-ignore lint/a11y/noNoninteractiveTabindex: a keyboard must be able to scroll it
    <section className="chat-photo-whole" data-shape={shape} aria-label={t('The whole photo')} tabIndex={0}>
      <img
        src={source}
        alt={t('Shared in the chat, at full size')}
        onLoad={({ currentTarget: image }) => setRatio(image.naturalWidth / image.naturalHeight)}
      />
    </section>
  );
}

export function LocalPhoto({ photo }: { photo: Blob }): ReactNode {
  return <Frame source={useObjectUrl(photo)} />;
}

export function ChatPhoto({ conversationId, url }: { conversationId: string; url: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const small = useChatPhoto({ conversationId, url, size: PHOTO_SIZES_PX[1] });
  const large = useChatPhoto({ conversationId, url }, isOpen);
  return (
    <>
      <button type="button" className="bubble-photo-button" disabled={!small.source} onClick={() => setIsOpen(true)}>
        <Frame {...small} />
      </button>
      <Sheet title={t('Photo')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Whole source={large.source ?? small.source} />
      </Sheet>
    </>
  );
}
