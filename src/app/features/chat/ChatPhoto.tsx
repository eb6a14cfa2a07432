import { useQuery } from '@tanstack/react-query';
import { imageOutline } from 'ionicons/icons';
import { type ReactNode, useState } from 'react';
import { mediaApi, mediaIdOf, PHOTO_SIZES_PX } from '../../../contract/media.ts';
import { useSession } from '../../runtime/context.ts';
import { useObjectUrl } from '../../runtime/object-url.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Sheet } from '../../ui/Sheet.tsx';

/** A chat's photos need a participant's token, which an `img` cannot send. */
function usePrivatePhoto(url: string, size: number | undefined, enabled: boolean): string | undefined {
  const { api } = useSession();
  const { data } = useQuery({
    queryKey: ['photo', url, size],
    queryFn: () => api(mediaApi.read, { params: { id: mediaIdOf(url) }, query: { size } }),
    staleTime: Number.POSITIVE_INFINITY,
    enabled,
  });
  return useObjectUrl(data);
}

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
  const small = usePrivatePhoto(url, PHOTO_SIZES_PX[1], true);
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
