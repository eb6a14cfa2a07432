import type { ReactNode } from 'react';
import { isStaff, ROLE_NAMES, type User } from '../../../contract/account.ts';
import { Switch } from '../../ui/Form.tsx';
import { Select } from '../../ui/Select.tsx';
import { useRegionId, useRegions } from '../regions/index.ts';

export type Post = Pick<User, 'role' | 'dutyRegionId' | 'admin'>;

interface PostFieldsProps {
  post: Post;
  onChange(post: Post): void;
  /** Nobody can take their own administration away. */
  isOwn?: boolean;
}

export function PostFields({ post, onChange, isOwn }: PostFieldsProps): ReactNode {
  const browsedId = useRegionId();
  const regionNames = Object.fromEntries(useRegions().data?.map(({ id, name }) => [id, name]) ?? []);
  function change(changes: Partial<Post>): void {
    const next = { ...post, ...changes };
    onChange({ ...next, dutyRegionId: isStaff(next) ? (next.dutyRegionId ?? browsedId) : null });
  }
  return (
    <>
      <Select label="Role" options={ROLE_NAMES} value={post.role} onChange={(role) => change({ role })} />
      {post.dutyRegionId !== null && (
        <Select
          label="Duty region"
          options={regionNames}
          value={post.dutyRegionId}
          onChange={(dutyRegionId) => change({ dutyRegionId })}
        />
      )}
      {!isOwn && (
        <Switch
          label="Administrator"
          detail="Manages regions and staff, and reads no chats."
          checked={post.admin}
          onChange={(admin) => change({ admin })}
        />
      )}
    </>
  );
}
