const GUIDANCE_BY_VENDOR: { manufacturers: string[]; guidance: string }[] = [
  {
    manufacturers: ['xiaomi', 'redmi', 'poco'],
    guidance:
      'In Ringnote’s app settings, turn on Autostart and set Battery saver to “No restrictions”. ' +
      'Under Other permissions, allow “Show on Lock screen” and pop-up windows.',
  },
  {
    manufacturers: ['samsung'],
    guidance:
      'In Ringnote’s app settings, open Battery and choose “Unrestricted”, so that your phone ' +
      'does not put the app to sleep.',
  },
  {
    manufacturers: ['oppo', 'realme', 'oneplus'],
    guidance:
      'In Ringnote’s app settings, open Battery usage, then allow background activity and auto ' +
      'launch.',
  },
  {
    manufacturers: ['huawei', 'honor'],
    guidance:
      'In your phone’s Battery settings, open App launch, choose “Manage manually” for Ringnote ' +
      'and turn on all three switches.',
  },
  {
    manufacturers: ['vivo', 'iqoo', 'tecno', 'infinix', 'itel'],
    guidance: 'In Ringnote’s app settings, turn on Autostart and allow background battery use.',
  },
];

/** Returns the steps that stop a vendor's battery manager from blocking background work. */
export function getBatteryGuidance(manufacturer: string): string | null {
  const vendor = GUIDANCE_BY_VENDOR.find(({ manufacturers }) =>
    manufacturers.some((name) => manufacturer.startsWith(name)),
  );
  return vendor?.guidance ?? null;
}
