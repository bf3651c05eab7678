import { createId } from '../../domain/ids';
import { isTooLong, MIN_CALL_DURATION_SEC, TOO_LONG_MESSAGE } from '../../domain/recordingLimits';
import type { Call } from '../../domain/records';
import { createCallTombstone } from '../../domain/tombstones';
import { UserFacingError } from '../../domain/userFacingError';
import { parseInput, summarySchema } from '../../domain/validation';
import type { RecordingFile } from '../../platform';
import type { SessionContext } from '../context';
import { searchCallGroups } from '../search';
import type { CallService, RecordingImport } from '../types';
import { saveScheduleEntry } from '../uploads/uploadSchedule';
import { isContactExcluded, MISSING_RECORDING_MESSAGE, requireCall } from './callRules';

function createQueuedState(file: RecordingFile) {
  return { status: 'uploading', localFileUri: file.uri, failReason: null, attempts: 0 } as const;
}

/** `onQueued` starts the upload queue. */
export function createCallService(context: SessionContext, onQueued: () => void): CallService {
  const { platform, repositories, device, write } = context;
  const { calls, contacts } = repositories;

  async function findFile(call: Call): Promise<RecordingFile | null> {
    if (!platform.telephony) return null;
    if (call.localFileUri) return platform.telephony.recordings.getFile(call.localFileUri);
    return call.status === 'skipped' ? device.findRecording(call) : null;
  }

  async function assertUploadable(file: RecordingImport['file'], contactId: string | null) {
    if (isTooLong(file)) throw new UserFacingError(TOO_LONG_MESSAGE);
    if (await isContactExcluded(context, contactId)) {
      throw new UserFacingError(
        'This number is excluded. Remove it in Settings to analyze its calls.',
      );
    }
  }

  async function analyzeAgain(id: string) {
    const storedCall = await requireCall(context, id);
    const file = await findFile(storedCall);
    if (!file) {
      const isMissing = storedCall.localFileUri !== null;
      throw new UserFacingError(
        isMissing
          ? MISSING_RECORDING_MESSAGE
          : 'No recording of this call was found on this phone.',
      );
    }
    await assertUploadable({ ...file, durationSec: storedCall.durationSec }, storedCall.contactId);

    await write(async () => {
      const call = await requireCall(context, id);
      // A call that the server is analyzing must not be uploaded a second time.
      if (call.status === 'analyzing') return {};
      await saveScheduleEntry(platform.keyValueStore, id, null);
      return { calls: [{ ...call, ...createQueuedState(file) }] };
    });
    onQueued();
  }

  function createEmptyCall(id: string) {
    const now = platform.clock.now().toISOString();
    return {
      id,
      updatedAt: now,
      deleted: false,
      durationSec: 0,
      timeZone: platform.clock.getTimeZone(),
      summary: null,
      summaryEdited: false,
      items: [],
      createdAt: now,
    };
  }

  async function importRecording({ callId, file, ...details }: RecordingImport) {
    const { contactId, direction } = details;
    const startedAt = new Date(details.startedAt);
    await assertUploadable(file, contactId);
    if (file.durationSec !== null && file.durationSec < MIN_CALL_DURATION_SEC) {
      throw new UserFacingError(`This recording is shorter than ${MIN_CALL_DURATION_SEC} seconds.`);
    }
    if (startedAt > platform.clock.now()) {
      throw new UserFacingError('The call cannot be in the future.');
    }

    const id = callId ?? createId();
    await write(
      async () => {
        const baseCall = callId ? await requireCall(context, id) : createEmptyCall(id);
        const call: Call = {
          ...baseCall,
          ...createQueuedState(file),
          contactId,
          direction,
          startedAt: startedAt.toISOString(),
          durationSec: Math.round(file.durationSec ?? baseCall.durationSec),
        };
        await saveScheduleEntry(platform.keyValueStore, id, null);
        const contact = contactId ? await contacts.getById(contactId) : null;
        const isLatestCall = contact && (contact.lastCallAt ?? '') < call.startedAt;
        return {
          calls: [call],
          contacts: isLatestCall ? [{ ...contact, lastCallAt: call.startedAt }] : [],
        };
      },
      // Changing a stored call is the user's edit, which wins over older ones from other devices.
      { isBookkeeping: callId === undefined },
    );
    onQueued();
    return id;
  }

  return {
    analyzeAgain,
    importRecording,
    getCall: async (id) => contacts.attachContact(await calls.getById(id)),
    listCalls: async (filter) => contacts.attachContacts(await calls.listRecent(filter)),
    listCallGroups: (filter) => searchCallGroups(context, filter),
    countProcessingCalls: () => calls.countProcessing(),

    async hasRecording(id) {
      const uri = (await calls.getById(id))?.localFileUri;
      return Boolean(uri && (await platform.telephony?.recordings.getFile(uri)));
    },

    async updateSummary(id, typedSummary) {
      const summary = parseInput(summarySchema, typedSummary);
      await write(async () => {
        const call = await requireCall(context, id);
        return summary === call.summary
          ? {}
          : { calls: [{ ...call, summary, summaryEdited: true }] };
      });
    },

    deleteCall: (id) =>
      write(async () => {
        const call = await calls.getById(id);
        return call ? { calls: [createCallTombstone(call)] } : {};
      }),
  };
}
