import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MAX_FONT_SCALE } from '@/constants/typography';

interface StartFooterProps {
  sourceSize: number;
  /** The length of the session, for example "10 cartes". */
  lengthText: string;
  onStart: () => void;
}

export function StartFooter({ sourceSize, lengthText, onStart }: StartFooterProps): ReactElement {
  const { t } = useTranslation();
  const isEmpty = sourceSize === 0;
  return (
    <>
      <AppText
        accessibilityLiveRegion="polite"
        variant="caption"
        color="textSecondary"
        align="center"
        maxFontScale={MAX_FONT_SCALE.title}
      >
        {isEmpty ? t('source.empty') : t('source.summary', { count: sourceSize, lengthText })}
      </AppText>
      <Button label={t('common.start')} isDisabled={isEmpty} onPress={onStart} />
    </>
  );
}
