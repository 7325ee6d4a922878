export const CATEGORY_ICONS = {
  road: 'construct-outline',
  animal: 'paw-outline',
  object: 'key-outline',
  lighting: 'bulb-outline',
  waste: 'trash-outline',
  other: 'ellipsis-horizontal',
};

export const STATUS_TONES = {
  new: 'warning',
  acknowledged: 'violet',
  in_progress: 'accent',
  resolved: 'success',
  rejected: 'danger',
  withdrawn: 'muted',
};
