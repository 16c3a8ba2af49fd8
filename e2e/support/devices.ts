export interface Device {
  name: string;
  width: number;
  height: number;
  insets: { top: number; bottom: number };
  fontScale: number;
}

export const DEFAULT_DEVICE: Device = {
  name: '390x844',
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
  fontScale: 1,
};

export const DEVICES: Device[] = [
  DEFAULT_DEVICE,
  { name: '320x568', width: 320, height: 568, insets: { top: 20, bottom: 0 }, fontScale: 1 },
  { name: '430x932', width: 430, height: 932, insets: { top: 59, bottom: 34 }, fontScale: 1 },
  { name: 'large-text', width: 360, height: 640, insets: { top: 24, bottom: 16 }, fontScale: 2 },
];
