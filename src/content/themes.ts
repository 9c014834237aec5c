import { NAME_ENTRIES } from './nameEntries';
import { THEME_IDS, type Theme, type ThemeId } from './types';

type ThemeText = Pick<Theme, 'titleFr' | 'titleEn' | 'titleAr' | 'descriptionFr'>;

const THEME_TEXTS: Readonly<Record<ThemeId, ThemeText>> = {
  mercy: {
    titleFr: 'Miséricorde',
    titleEn: 'Mercy',
    titleAr: 'الرحمة',
    descriptionFr:
      'Ces noms disent la bonté de Dieu envers Ses créatures. Il aime, Il pardonne et Il laisse à chacun le temps de revenir à Lui.',
  },
  power: {
    titleFr: 'Puissance',
    titleEn: 'Power',
    titleAr: 'القدرة',
    descriptionFr:
      'Rien ne résiste à Dieu et rien ne Le fatigue. Plusieurs de ces noms vont par deux et se comprennent l’un par l’autre.',
  },
  knowledge: {
    titleFr: 'Savoir',
    titleEn: 'Knowledge',
    titleAr: 'العلم',
    descriptionFr:
      'Dieu entend, voit et connaît toute chose, apparente ou secrète. Il agit toujours avec sagesse.',
  },
  creation: {
    titleFr: 'Création',
    titleEn: 'Creation',
    titleAr: 'الخلق',
    descriptionFr:
      'Dieu fait exister chaque être et lui donne sa forme. La vie, la mort et la résurrection viennent de Lui.',
  },
  justice: {
    titleFr: 'Justice',
    titleEn: 'Justice',
    titleAr: 'العدل',
    descriptionFr: 'Dieu juge en toute vérité et ne lèse personne. Il rend à chacun son droit.',
  },
  providence: {
    titleFr: 'Providence',
    titleEn: 'Providence',
    titleAr: 'الرزق والتدبير',
    descriptionFr:
      'Dieu nourrit, exauce et guide Ses créatures. Il donne et retient selon Sa sagesse.',
  },
  oneness: {
    titleFr: 'Unicité',
    titleEn: 'Oneness',
    titleAr: 'الوحدانية',
    descriptionFr:
      'Dieu est un, sans associé ni semblable, sans commencement ni fin. Tout dépend de Lui et Il ne dépend de rien.',
  },
  protection: {
    titleFr: 'Protection',
    titleEn: 'Protection',
    titleAr: 'الحفظ',
    descriptionFr:
      'Dieu veille sur Ses créatures et les préserve. Ces noms invitent à placer sa confiance en Lui.',
  },
  majesty: {
    titleFr: 'Majesté',
    titleEn: 'Majesty',
    titleAr: 'الجلال',
    descriptionFr:
      'Ces noms disent la grandeur, la gloire et la royauté de Dieu. Ils appellent la révérence et la louange.',
  },
};

/** In display order; `order` starts at 1. */
export const THEMES: readonly Theme[] = THEME_IDS.map((id, index) => ({
  id,
  ...THEME_TEXTS[id],
  order: index + 1,
  nameIds: NAME_ENTRIES.filter((entry) => entry.themeIds.includes(id)).map((entry) => entry.id),
}));

export function getTheme(id: ThemeId): Theme {
  const theme = THEMES.find((candidate) => candidate.id === id);
  if (!theme) {
    throw new RangeError(`Unknown theme id: ${id}`);
  }
  return theme;
}
