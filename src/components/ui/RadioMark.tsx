import type { ReactElement } from 'react';

import { Icon } from './Icon';

export function RadioMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return isChecked ? (
    <Icon name="checkmark-circle" color="primary" size={24} />
  ) : (
    <Icon name="ellipse-outline" color="borderStrong" size={24} />
  );
}
