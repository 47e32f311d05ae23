import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import {
  type Feeling,
  getNoteLength,
  MAX_NOTE_LENGTH,
  normalizeNote,
  type SessionLog,
} from '@/domain/sessionLog';

import { useSaveSessionLog } from './useSessionLogs';

interface FeedbackFormOptions {
  log: SessionLog;
  /** True when `log` may be missing from storage: discarding the feedback then still writes it. */
  isNewLog?: boolean;
  /** Navigates away from the screen, after a save or a discard. */
  onClose: () => void;
}

export interface FeedbackFormState {
  feeling: Feeling | null;
  setFeeling: (feeling: Feeling | null) => void;
  initialNote: string;
  noteLength: number;
  setNote: (note: string) => void;
  canSave: boolean;
  isSaving: boolean;
  hasSaveFailed: boolean;
  saveFeedback: () => void;
  /** Discards the feedback, after a confirmation if the note was edited. */
  skipFeedback: () => void;
  isConfirmingDiscard: boolean;
  discardFeedback: () => void;
  cancelDiscard: () => void;
}

/** Edits the feeling and note of a log, and intercepts back navigation while they are unsaved. */
export function useFeedbackForm({
  log,
  isNewLog = false,
  onClose,
}: FeedbackFormOptions): FeedbackFormState {
  const initialNote = log.note ?? '';
  const [feeling, setFeeling] = useState(log.feeling);
  const [note, setNote] = useState(initialNote);
  const [status, setStatus] = useState<'editing' | 'confirmingDiscard' | 'closed'>('editing');
  const saveMutation = useSaveSessionLog();
  const noteLength = getNoteLength(note);
  const isNoteEdited = note.trim() !== initialNote.trim();
  const isDirty = isNoteEdited || feeling !== log.feeling;

  function saveLogAndClose(nextLog: SessionLog): void {
    Keyboard.dismiss();
    setStatus('editing');
    saveMutation.mutate(nextLog, { onSuccess: () => setStatus('closed') });
  }

  function requestConfirmation(): void {
    Keyboard.dismiss();
    setStatus('confirmingDiscard');
  }

  function discardFeedback(): void {
    // Omits the write after a failure, so that full storage cannot block the exit.
    if (isNewLog && !saveMutation.isError) saveLogAndClose(log);
    else setStatus('closed');
  }

  usePreventRemove(
    status !== 'closed' && (isDirty || isNewLog),
    isDirty ? requestConfirmation : discardFeedback,
  );

  // Navigates in an effect, because usePreventRemove must first render with `false`.
  const closeScreen = useEffectEvent(onClose);
  useEffect(() => {
    if (status === 'closed') closeScreen();
  }, [status]);

  return {
    feeling,
    setFeeling,
    initialNote,
    noteLength,
    setNote,
    canSave: noteLength <= MAX_NOTE_LENGTH,
    isSaving: saveMutation.isPending,
    hasSaveFailed: saveMutation.isError,
    saveFeedback: () => saveLogAndClose({ ...log, feeling, note: normalizeNote(note) }),
    skipFeedback: isNoteEdited ? requestConfirmation : discardFeedback,
    isConfirmingDiscard: status === 'confirmingDiscard',
    discardFeedback,
    cancelDiscard: () => setStatus('editing'),
  };
}
