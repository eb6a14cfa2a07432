import { arrowUndoOutline, trashOutline } from 'ionicons/icons';
import { type ComponentProps, type ReactNode, type Ref, useEffect, useRef, useState } from 'react';
import { t } from '../../../contract/language/words.ts';
import { Problem } from '../../../contract/problem.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Failure } from '../../ui/feedback/Notice.tsx';
import { Loaded } from '../../ui/feedback/States.tsx';
import { Field } from '../../ui/forms/Form.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { Confirm } from '../../ui/layout/Sheet.tsx';
import { AudioField } from '../walkabouts/index.ts';
import type { Editor } from './editor.ts';
import { ObstacleSheet } from './ObstacleSheet.tsx';

interface EditorScreenProps<Values> {
  editor: Editor<Values>;
  /** Shown while nothing has been changed. */
  subtitle: string;
  toolbar?: ReactNode;
  /** Each view starts at its top. */
  view?: string;
  buttons: ReactNode;
  children: (values: Values) => ReactNode;
}

/** The frame of both editors: loading, failures, other editors' changes, discarding and deleting. */
export function EditorScreen<Values>({
  editor,
  subtitle,
  toolbar,
  view,
  buttons,
  children,
}: EditorScreenProps<Values>): ReactNode {
  const { kind, failure, isNew, isChanged } = editor;
  const [asking, setAsking] = useState<'discard' | 'delete'>();
  const form = useRef<HTMLFieldSetElement>(null);
  const content = useRef<HTMLIonContentElement>(null);
  useEffect(() => void (view && content.current?.scrollToTop()), [view]);
  const close = (): void => setAsking(undefined);
  const isRefused = failure instanceof Problem && failure.errors.length > 0;
  useEffect(() => {
    if (isRefused) form.current?.querySelector<HTMLElement>('[aria-invalid="true"]')?.focus();
  }, [isRefused]);

  const footer = (
    <>
      <Failure error={isRefused ? t('Not saved yet. Correct the marked fields.') : failure} />
      <div className="editor-buttons">{buttons}</div>
    </>
  );
  return (
    <Screen
      title={isNew ? kind.texts.create() : kind.texts.edit()}
      subtitle={isChanged ? t('Not saved yet') : subtitle}
      back={kind.listPath}
      contentRef={content}
      toolbar={editor.data && toolbar}
      footer={editor.data && footer}
    >
      <Loaded from={editor}>
        {(values) => (
          <fieldset ref={form} className="editor-form" disabled={editor.isSaving}>
            {children(values)}
            <div className="cluster">
              {isChanged && (
                <Button look="quiet" icon={arrowUndoOutline} onClick={() => setAsking('discard')}>
                  {t('Discard changes')}
                </Button>
              )}
              {!isNew && (
                <Button look="quiet" icon={trashOutline} onClick={() => setAsking('delete')}>
                  {kind.texts.remove()}
                </Button>
              )}
            </div>
          </fieldset>
        )}
      </Loaded>
      <ObstacleSheet editor={editor} />
      <Confirm
        title={t('Discard your changes?')}
        action={t('Discard')}
        isOpen={asking === 'discard'}
        onClose={close}
        onConfirm={async () => editor.discard()}
      >
        {t('What you typed since the last save is lost.')}
      </Confirm>
      <Confirm
        title={kind.texts.askToRemove()}
        action={t('Delete')}
        isOpen={asking === 'delete'}
        onClose={close}
        onConfirm={editor.remove}
      >
        {t('Travellers will no longer see it. This cannot be undone.')}
      </Confirm>
    </Screen>
  );
}

export function AudioSection<Values extends { audioUrl: string | null }>({
  editor,
}: {
  editor: Editor<Values>;
}): ReactNode {
  return (
    <div className="stack">
      <Failure error={editor.errorOf('audioUrl')} />
      <AudioField
        audioUrl={editor.data?.audioUrl ?? null}
        upload={editor.audio}
        onRemove={() => editor.change({ audioUrl: null } as Partial<Values>)}
      />
    </div>
  );
}

type TextName<Values> = { [Name in keyof Values]: string extends Values[Name] ? Name : never }[keyof Values] & string;

interface TextProps<Values> extends Pick<ComponentProps<'input'>, 'type' | 'placeholder' | 'autoCapitalize' | 'list'> {
  editor: Editor<Values>;
  name: TextName<Values>;
  hint?: ReactNode;
  /** Makes it a text area. */
  rows?: number;
  areaRef?: Ref<HTMLTextAreaElement>;
}

export function Text<Values>({ editor, name, hint, rows, areaRef, ...rest }: TextProps<Values>): ReactNode {
  const typing = {
    dir: rest.type === 'tel' || rest.type === 'url' ? 'ltr' : 'auto',
    autoComplete: 'off',
    value: String(editor.data?.[name] ?? ''),
    onChange: ({ target }: { target: { value: string } }) => editor.change({ [name]: target.value } as Partial<Values>),
    ...rest,
  };
  return (
    <Field label={editor.kind.labels[name]()} hint={hint} error={editor.errorOf(name)}>
      {(control) =>
        rows ? <textarea ref={areaRef} rows={rows} {...control} {...typing} /> : <input {...control} {...typing} />
      }
    </Field>
  );
}
