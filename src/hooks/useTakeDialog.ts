import { useEffect, useState } from 'react';
import { getDefaultTakenTime, type DoseAnswer } from '../domain/doses/doseLogs';
import { isAnswered, type Dose } from '../domain/doses/doses';
import { parseNote, parsePastTime } from '../domain/input';
import { SNOOZE_MESSAGE } from '../domain/reminders/snooze';
import { snoozeDoses } from '../services/reminders/snoozes';
import { showToast } from '../stores/toastStore';
import { useAction } from './useAction';
import { useNow } from './useClock';
import { useAnswerDoses } from './useDoseActions';
import { goBack, useLeaveGuard } from './useLeaveGuard';
import { useActiveProfile } from './useProfiles';
import { useRuntime } from './useRuntime';

/** The state of the Take dialog. It closes once no dose is left to answer. */
export function useTakeDialog(doses: Dose[]) {
  const runtime = useRuntime();
  const now = useNow();
  const profileId = useActiveProfile().id;
  const answerDoses = useAnswerDoses();
  const [pickedTime, setPickedTime] = useState<Date>();
  const [noteText, setNoteText] = useState('');
  const [isComplete, setIsComplete] = useState(false);
  const openDoses = doses.filter((dose) => !isAnswered(dose));
  const note = parseNote(noteText);
  const timeError = pickedTime && parsePastTime(pickedTime, runtime.clock.now()).error;

  useLeaveGuard(noteText !== '' && !isComplete);
  useEffect(() => {
    if (isComplete) goBack();
  }, [isComplete]);

  const answering = useAction(async (answered: Dose[], status: DoseAnswer['status']) => {
    if (note.error !== undefined || (status === 'taken' && timeError)) return;
    await answerDoses(answered, { status, takenAt: pickedTime, note: note.value });
    setIsComplete(answered.length === openDoses.length);
  });

  const snoozing = useAction(async () => {
    const doseIds = openDoses.map((dose) => dose.id);
    await snoozeDoses(runtime, profileId, doseIds);
    showToast(SNOOZE_MESSAGE);
    setIsComplete(true);
  });

  return {
    openDoses,
    takenAt: pickedTime ?? (openDoses[0] ? getDefaultTakenTime(openDoses[0], now) : now),
    timeError,
    noteError: note.error,
    isSaving: answering.isRunning,
    setTakenAt: setPickedTime,
    setNoteText,
    answerDoses: answering.run,
    snoozeDoses: snoozing.run,
    complete: () => setIsComplete(true),
  };
}
