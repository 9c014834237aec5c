import { render, screen } from '@testing-library/react-native';

import { AppText } from '@/components/ui/AppText';
import { ArabicText } from '@/components/ui/ArabicText';
import { FontScaleContext } from '@/hooks/useFontScale';

async function renderAtScale(fontScale, element) {
  await render(<FontScaleContext value={fontScale}>{element}</FontScaleContext>);
}

test('body text doubles at 200 %', async () => {
  await renderAtScale(2, <AppText>Texte</AppText>);

  expect(screen.getByText('Texte')).toHaveStyle({ fontSize: 32, lineHeight: 46 });
});

test('a limit applies to the line height as well as to the font size', async () => {
  await renderAtScale(2, <AppText maxFontScale={1.5}>Texte</AppText>);

  expect(screen.getByText('Texte')).toHaveStyle({ fontSize: 24, lineHeight: 34.5 });
});

test('Arabic keeps its line height ratio at 200 %', async () => {
  await renderAtScale(2, <ArabicText variant="invocation">نور</ArabicText>);

  expect(screen.getByText('نور')).toHaveStyle({ fontSize: 50, lineHeight: 95 });
});

test('Arabic leaves room above its first line without moving it', async () => {
  await renderAtScale(1, <ArabicText fontSize={84}>نور</ArabicText>);

  expect(screen.getByText('نور')).toHaveStyle({ paddingTop: 12, marginTop: -12 });
});
