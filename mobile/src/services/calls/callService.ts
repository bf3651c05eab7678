import { createId } from '../../domain/ids';
import { isTooLong, MIN_CALL_DURATION_SEC } from '../../domain/recordingLimits';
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

const TOO_LONG_MESSAGE = 'This recording is too long. The limit is 60 minutes or 50 MB.';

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
      const values = { localFileUri: file.uri, failReason: null, attempts: 0 };
      return { calls: [{ ...call, ...values, status: 'uploading' }] };
    });
    onQueued();
  }

  async function importRecording({ file, contactId, direction, startedAt }: RecordingImport) {
    const now = platform.clock.now();
    await assertUploadable(file, contactId);
    if (file.durationSec !== null && file.durationSec < MIN_CALL_DURATION_SEC) {
      throw new UserFacingError(`This recording is shorter than ${MIN_CALL_DURATION_SEC} seconds.`);
    }
    if (new Date(startedAt) > now) throw new UserFacingError('The call cannot be in the future.');

    const call: Call = {
      id: createId(),
      updatedAt: now.toISOString(),
      deleted: false,
      contactId,
      direction,
      startedAt: new Date(startedAt).toISOString(),
      durationSec: Math.round(file.durationSec ?? 0),
      timeZone: platform.clock.getTimeZone(),
      localFileUri: file.uri,
      status: 'uploading',
      failReason: null,
      summary: null,
      summaryEdited: false,
      attempts: 0,
      items: [],
      createdAt: now.toISOString(),
    };
    await write(
      async () => {
        const contact = contactId ? await contacts.getById(contactId) : null;
        const isLatestCall = contact && (contact.lastCallAt ?? '') < call.startedAt;
        return {
          calls: [call],
          contacts: isLatestCall ? [{ ...contact, lastCallAt: call.startedAt }] : [],
        };
      },
      { isBookkeeping: true },
    );
    onQueued();
    return call;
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
