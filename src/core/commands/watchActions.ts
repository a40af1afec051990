import type { DiaryChange } from '../change';
import { formatScaledInteger } from '../decimal';
import { parseDose } from '../dose';
import { parseWatchAction, type WatchAction, type WatchMessage } from '../watchAction';
import { parseWeight } from '../weight';
import { CommandError, type Command, type CommandContext } from './command';
import { assertFeature, assertValid } from './guards';
import { logRemoteShot } from './remoteShots';
import { saveSideEffect } from './sideEffects';
import { saveWeight } from './weights';

/** The watch resends an action only until it is acknowledged, so old ids can be dropped. */
const MAX_PROCESSED_ID_COUNT = 500;

function toCommand(action: WatchAction): Command {
  return (context) => {
    switch (action.kind) {
      case 'shot': {
        const dose = parseDose(action.doseAmount, action.doseUnit);
        assertValid(dose.ok, 'doseAmount', action.doseAmount);
        return logRemoteShot(
          { medicationId: action.medicationId, dose: dose.value, site: action.site },
          'watch',
        )(context);
      }
      case 'weight': {
        const kg = parseWeight(formatScaledInteger(action.weightTenths, 1), action.weightUnit);
        assertValid(kg.ok, 'weightTenths', action.weightTenths);
        return saveWeight({ kg: kg.value, measuredAt: context.now })(context);
      }
      case 'sideEffect': {
        const { sideEffectType: type, severity } = action;
        return saveSideEffect({ type, severity, occurredAt: context.now, shotId: null, note: '' })(
          context,
        );
      }
    }
  };
}

/** Runs the action as of its tap, so that it is checked against the tier of that time. */
function runAction({ diary, now }: CommandContext, message: WatchMessage): DiaryChange {
  const action = parseWatchAction(message.json);
  assertValid(action !== null, 'watch message', message.id);
  const tapContext = { diary, now: Math.min(action.performedAt, now), createId: () => message.id };
  assertFeature(tapContext, 'watch');
  return toCommand(action)(tapContext);
}

function runOrRejectAction(context: CommandContext, message: WatchMessage): DiaryChange {
  try {
    return runAction(context, message);
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    const rejection = { id: message.id, json: message.json, reason: error.code };
    return {
      device: { rejectedWatchActions: [...context.diary.device.rejectedWatchActions, rejection] },
    };
  }
}

/** Stores the entry, or its rejection, in the same write as the id that prevents a second copy. */
export function applyWatchMessage(message: WatchMessage): Command {
  return (context) => {
    const { device, shots, weights, sideEffects } = context.diary;
    if (device.processedWatchActionIds.includes(message.id)) return {};

    // An imported backup can hold the entry of an action that this installation never saw.
    const isRecorded = [shots, weights, sideEffects].some((records) =>
      records.some(({ id }) => id === message.id),
    );
    const change = isRecorded ? {} : runOrRejectAction(context, message);
    const processedWatchActionIds = [...device.processedWatchActionIds, message.id].slice(
      -MAX_PROCESSED_ID_COUNT,
    );
    return { ...change, device: { ...change.device, processedWatchActionIds } };
  };
}

export function dismissRejectedWatchAction(id: string): Command {
  return ({ diary }) => ({
    device: {
      rejectedWatchActions: diary.device.rejectedWatchActions.filter((action) => action.id !== id),
    },
  });
}
