import { CommonActions, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { hideToast, showToast, triggerHaptic } from '../ui';
import { useDiscardGuard } from './useDiscardGuard';

export type FieldErrors<Draft> = Partial<Record<keyof Draft, string>>;

interface EditorOptions<Draft> {
  /** The stored values, or the defaults of a new record. They may change during the edit. */
  savedDraft: Draft;
  validate(draft: Draft): FieldErrors<Draft>;
  /** Resolves to the navigation that follows, which defaults to going back. */
  create(draft: Draft): Promise<NavigationAction | void>;
  /** Given while the record is stored, and then called in place of `create`. */
  update?(changes: Partial<Draft>): Promise<void>;
}

export type Editor<Draft> = ReturnType<typeof useEditor<Draft>>;

function filterFields<Fields extends object>(
  fields: Fields,
  isIncluded: (name: keyof Fields) => boolean,
): Partial<Fields> {
  const entries = Object.entries(fields).filter(([name]) => isIncluded(name as keyof Fields));
  return Object.fromEntries(entries) as Partial<Fields>;
}

/**
 * Keeps the user's edits apart from `savedDraft`. A sync therefore updates only the fields that
 * the user has not touched, and saving writes only those that the user has changed.
 */
export function useEditor<Draft>({ savedDraft, validate, create, update }: EditorOptions<Draft>) {
  const [edits, setEdits] = useState<Partial<Draft>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);

  const draft: Draft = { ...savedDraft, ...edits };
  const changes = filterFields(edits, (name) => edits[name] !== savedDraft[name]);
  const errors = validate(draft);
  const hasChanges = Object.keys(changes).length > 0;
  const guard = useDiscardGuard(hasChanges);

  async function save() {
    if (!update) return create(draft);
    // A write without changes would still win over another device's unsynced edit.
    if (hasChanges) await update(changes);
  }

  const saveAction = useAction(
    async () => {
      const nextAction = await save();
      triggerHaptic('medium');
      guard.leave(nextAction ?? CommonActions.goBack());
    },
    { errorDisplay: 'inline' },
  );

  function submit() {
    if (guard.isLeaving) return;
    setIsSubmitted(true);
    // The invalid field may be scrolled out of view, so a toast repeats its message.
    const [firstError] = Object.values(errors);
    if (firstError) return showToast({ message: `Not saved. ${firstError}`, tone: 'error' });
    hideToast();
    saveAction.run();
  }

  return {
    draft,
    errors: filterFields(errors, (name) => isSubmitted || name in edits),
    edit: (fields: Partial<Draft>) => setEdits((previous) => ({ ...previous, ...fields })),
    submit,
    close: () => guard.leave(CommonActions.goBack()),
    isSaving: saveAction.isPending,
    saveError: saveAction.errorMessage,
    guard,
  };
}
