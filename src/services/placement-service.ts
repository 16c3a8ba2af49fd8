import type { MotionSample } from '../domain/detection/epoch';
import type { SampledEpoch } from '../domain/detection/epoch-accumulator';
import { evaluatePlacement, type PlacementResult } from '../domain/placement/evaluate-placement';
import {
  CUE_MS,
  getPlacementSchedule,
  type PlacementPhase,
} from '../domain/placement/placement-schedule';
import type { Adapters } from '../ports/adapters';
import type { DeviceService } from './device-service';
import type { Runtime } from './runtime/runtime';

export type PlacementProgress =
  { status: 'running'; phase: PlacementPhase } | { status: 'finished'; result: PlacementResult };

export interface PlacementService {
  /**
   * Runs the placement test. A vibration is the cue to turn over, and another marks the end. A
   * ringing alarm or a move to the background interrupts it. Returns a function that cancels it.
   */
  startTest(onProgress: (progress: PlacementProgress) => void): () => void;
}

interface Dependencies extends Pick<Adapters, 'clock' | 'lifecycle' | 'motionSensor' | 'player'> {
  device: DeviceService;
  runtime: Runtime;
}

export function createPlacementService({
  clock,
  device,
  lifecycle,
  motionSensor,
  player,
  runtime,
}: Dependencies): PlacementService {
  /** A ringing alarm owns the player. */
  const isRinging = (): boolean => runtime.getState().ring !== null;

  function playCue(): void {
    player.startVibration();
    clock.setTimer(() => {
      if (!isRinging()) player.stopVibration();
    }, CUE_MS);
  }

  function startTest(onProgress: (progress: PlacementProgress) => void): () => void {
    const startedAt = clock.getNow();
    const { preparing, still, turning } = getPlacementSchedule(startedAt);
    const samples: MotionSample[] = [];

    function beginTurning(): void {
      playCue();
      onProgress({ status: 'running', phase: turning });
    }

    function completeTest(): void {
      reportResult(
        evaluatePlacement(selectSamples(samples, still), selectSamples(samples, turning)),
      );
      playCue();
    }

    function reportResult(result: PlacementResult): void {
      stopTest();
      onProgress({ status: 'finished', result });
    }

    function checkInterruption(): void {
      if (isRinging() || !lifecycle.isInForeground()) reportResult({ outcome: 'interrupted' });
    }

    function stopTest(): void {
      for (const cleanUp of cleanUps.splice(0)) cleanUp();
    }

    const cleanUps = [
      motionSensor.subscribe((sample) => samples.push(sample)),
      clock.setTimer(
        () => onProgress({ status: 'running', phase: still }),
        still.startedAt - startedAt,
      ),
      clock.setTimer(beginTurning, turning.startedAt - startedAt),
      clock.setTimer(completeTest, turning.endedAt - startedAt),
      lifecycle.subscribe(checkInterruption),
      runtime.stateActor.subscribe(checkInterruption).unsubscribe,
      device.keepScreenAwake(),
    ];
    onProgress({ status: 'running', phase: preparing });
    return stopTest;
  }

  return { startTest };
}

function selectSamples(samples: MotionSample[], phase: PlacementPhase): SampledEpoch {
  const { measuredFromAt, endedAt } = phase;
  return {
    startedAt: measuredFromAt,
    samples: samples.filter(
      ({ timestampMs }) => timestampMs >= measuredFromAt && timestampMs < endedAt,
    ),
  };
}
