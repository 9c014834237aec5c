/** The content of credit.json. The About screen displays `text` as is. */
export interface AudioCredit {
  readonly kind: 'synthetic' | 'human';
  readonly text: string;
  readonly licenseUrl: string | null;
}

const CHANGES_TEXT =
  'Modifications\u00a0: silences ajustés, volume égalisé, conversion en MP3 mono.';

export const SYNTHETIC_CREDIT: AudioCredit = {
  kind: 'synthetic',
  text:
    'Les noms sont prononcés par une voix de synthèse (eSpeak NG), et non par un récitateur. ' +
    'Elle rend imparfaitement certains sons de l’arabe\u00a0: vérifiez votre prononciation auprès ' +
    'd’une personne qui le maîtrise.',
  licenseUrl: null,
};

export const COMMONS_CREDIT = createHumanCredit(
  'Enregistrements de Mohammed Sadiq (GraphicJunction.com), artiste indiqué\u00a0: Mirza Abid Ali ' +
    'Baig. Source\u00a0: Wikimedia Commons, catégorie «\u00a0Arabic pronunciation of names of God in ' +
    'Islam\u00a0». Les originaux et ces versions modifiées sont sous licence CC BY-SA 4.0.',
  'https://creativecommons.org/licenses/by-sa/4.0/',
);

/** Appends the changes that processing makes, which Creative Commons licences require stating. */
export function createHumanCredit(attribution: string, licenseUrl: string | null): AudioCredit {
  const sentence = /[.!?]$/.test(attribution) ? attribution : `${attribution}.`;
  return { kind: 'human', text: `${sentence} ${CHANGES_TEXT}`, licenseUrl };
}
