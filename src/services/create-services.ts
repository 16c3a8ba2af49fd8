import type { AlarmPlatform } from '../domain/alarms/alarm-notification';
import type { Adapters } from '../ports/adapters';
import { type AlarmService, createAlarmService } from './alarm-service';
import { type BulkWriteService, createBulkWriteService } from './bulk-write-service';
import { createDeviceService } from './device-service';
import { createHistoryService, type HistoryService } from './history-service';
import { createExportService, type ExportService } from './export-service';
import { createImportService, type ImportService } from './import-service';
import { createInsightService, type InsightService } from './insight-service';
import { createLaunchService, type LaunchService } from './launch-service';
import { createPlacementService, type PlacementService } from './placement-service';
import { createReadinessService, type ReadinessService } from './readiness-service';
import { createRingingService, type RingingService } from './ringing-service';
import { createRuntime, type Runtime } from './runtime/runtime';
import { createSessionService, type SessionService } from './session-service';
import { createSettingsService, type SettingsService } from './settings-service';
import { createSoundService, type SoundService } from './sound-service';
import { createStorage, type Storage } from './storage';
import { createTagService, type TagService } from './tag-service';

export interface Services
  extends
    LaunchService,
    Pick<Adapters, 'clock' | 'dateTimePicker' | 'haptics' | 'lifecycle' | 'locale'> {
  platform: AlarmPlatform;
  runtime: Pick<Runtime, 'getState' | 'stateActor' | 'subscribeToSaveFailures'>;
  storage: Storage;

  alarms: AlarmService;
  bulkWrites: BulkWriteService;
  exports: ExportService;
  imports: ImportService;
  history: HistoryService;
  insights: InsightService;
  placement: PlacementService;
  readiness: ReadinessService;
  ringing: RingingService;
  session: SessionService;
  settings: SettingsService;
  sound: SoundService;
  tags: TagService;
}

/** Wires the services together. It performs no I/O: `open` and the other launch methods do. */
export function createServices(adapters: Adapters): Services {
  const { clock, dateTimePicker, haptics, lifecycle, locale } = adapters;
  const storage = createStorage(adapters);
  const runtime = createRuntime(adapters, storage);
  const readiness = createReadinessService({ ...adapters, runtime });
  const dependencies = { ...adapters, readiness, runtime, storage };
  const ringing = createRingingService(dependencies);
  const bulkWrites = createBulkWriteService(dependencies);
  const device = createDeviceService(dependencies);

  return {
    ...createLaunchService({ ...dependencies, ringing }),
    clock,
    dateTimePicker,
    haptics,
    lifecycle,
    locale,
    platform: adapters.scheduler.platform,
    runtime,
    storage,

    alarms: createAlarmService(dependencies),
    bulkWrites,
    exports: createExportService(dependencies),
    imports: createImportService({ ...dependencies, bulkWrites }),
    history: createHistoryService(dependencies),
    insights: createInsightService(dependencies),
    placement: createPlacementService({ ...dependencies, device }),
    readiness,
    ringing,
    session: createSessionService(dependencies),
    settings: createSettingsService(dependencies),
    sound: createSoundService(dependencies),
    tags: createTagService(dependencies),
  };
}
