import { imageOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { PHOTO_SIZES_PX } from '../../../contract/media.ts';
import { useObjectUrl } from '../../runtime/object-url.ts';
import { usePrivatePhoto } from '../../runtime/private-photo.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Sheet } from '../../ui/Sheet.tsx';

function Frame({ source }: { source: string | undefined }): ReactNode {
  // Most browsers cannot draw a HEIC until the server has converted it.
  const [undrawable, setUndrawable] = useState<string>();
  return (
    <span className="bubble-photo">
      {source && source !== undrawable ? (
        <img src={source} alt="Shared in the chat" onError={() => setUndrawable(source)} />
      ) : (
        <>
          <Icon icon={imageOutline} />
          Photo
        </>
      )}
    </span>
  );
}

export function LocalPhoto({ photo }: { photo: Blob }): ReactNode {
  return <Frame source={useObjectUrl(photo)} />;
}

export function ChatPhoto({ url }: { url: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const small = usePrivatePhoto(url, PHOTO_SIZES_PX[1]);
  const large = usePrivatePhoto(url, undefined, isOpen);
  return (
    <>
      <button type="button" className="bubble-photo-button" onClick={() => setIsOpen(true)}>
        <Frame source={small} />
      </button>
      <Sheet title="Photo" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <img className="chat-photo-large" src={large ?? small} alt="Shared in the chat, at full size" />
      </Sheet>
    </>
  );
}
