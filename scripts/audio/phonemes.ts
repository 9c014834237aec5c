/**
 * The pausal form of each name in espeak-ng's phoneme mnemonics, in name order. From Arabic text,
 * espeak-ng drops vowels and misplaces stress, so it never receives the text.
 *
 * Consonants: ? ء, A ع, H ح, X خ, Q غ, T ث, D ذ, Z ظ, S ش, dZ ج, R ر, t[ ط, dH ض, j ي.
 *
 * - `'` precedes the stressed vowel.
 * - `:` lengthens a vowel or doubles a consonant. A stop written twice would be released twice.
 * - `.` darkens a vowel. It is the main cue of emphasis, because `dH` and `Z` sound like `d` and
 *   `D`, and ص is written `s`: espeak-ng treats its own `s[` as a stop and inserts a silence.
 * - `l/3` is a clear l at the end of a syllable, where `l` would become the English dark l.
 * - `@-` is a brief release after ق ط ب ج د without a vowel (qalqala), and after a final ء.
 *   Without it, a final ق is a 20 ms click and a final ء is silence.
 */
export const NAME_PHONEMES: readonly string[] = [
  "?aR:a.Hm'a:n", // 1 Ar-Raḥmān
  "?aR:a.H'i:m", // 2 Ar-Raḥīm
  "?al/3m'alik", // 3 Al-Malik
  "?al/3qud:'u:s", // 4 Al-Quddūs
  "?as:al'a:m", // 5 As-Salām
  "?al/3m'u?min", // 6 Al-Muʾmin
  "?al/3muh'ajmin", // 7 Al-Muhaymin
  "?al/3Aaz'i:z", // 8 Al-ʿAzīz
  "?al/3dZab:'a:R", // 9 Al-Jabbār
  "?al/3mutak'ab:iR", // 10 Al-Mutakabbir
  "?al/3X'a.:liq@-", // 11 Al-Khāliq
  "?al/3b'a:Ri?@-", // 12 Al-Bāriʾ
  "?al/3mus'a.w:iR", // 13 Al-Muṣawwir
  "?al/3Qa.f:'a:R", // 14 Al-Ghaffār
  "?al/3qa.h:'a:R", // 15 Al-Qahhār
  "?al/3wah:'a:b@-", // 16 Al-Wahhāb
  "?aR:a.z:'a:q@-", // 17 Ar-Razzāq
  "?al/3fat:'a:H", // 18 Al-Fattāḥ
  "?al/3Aal'i:m", // 19 Al-ʿAlīm
  "?al/3q'a.:bi.dH", // 20 Al-Qābiḍ
  "?al/3b'a:si.t[@-", // 21 Al-Bāsiṭ
  "?al/3X'a.:fi.dH", // 22 Al-Khāfiḍ
  "?aR:'a.:fiA", // 23 Ar-Rāfiʿ
  "?al/3muA'iz:", // 24 Al-Muʿizz
  "?al/3muD'il/3:", // 25 Al-Mudhill
  "?as:am'i:A", // 26 As-Samīʿ
  "?al/3bas'i.:R", // 27 Al-Baṣīr
  "?al/3H'akam", // 28 Al-Ḥakam
  "?al/3A'ad@-l/3", // 29 Al-ʿAdl
  "?al:at['i.:f", // 30 Al-Laṭīf
  "?al/3Xa.b'i:R", // 31 Al-Khabīr
  "?al/3Hal'i:m", // 32 Al-Ḥalīm
  "?al/3AaZ'i.:m", // 33 Al-ʿAẓīm
  "?al/3Qa.f'u:R", // 34 Al-Ghafūr
  "?aS:ak'u:R", // 35 Ash-Shakūr
  "?al/3Aal'ij:", // 36 Al-ʿAliyy
  "?al/3kab'i:R", // 37 Al-Kabīr
  "?al/3Haf'i.:Z", // 38 Al-Ḥafīẓ
  "?al/3muq'i:t", // 39 Al-Muqīt
  "?al/3Has'i:b@-", // 40 Al-Ḥasīb
  "?al/3dZal'i:l/3", // 41 Al-Jalīl
  "?al/3kaR'i:m", // 42 Al-Karīm
  "?aR:a.q'i:b@-", // 43 Ar-Raqīb
  "?al/3mudZ'i:b@-", // 44 Al-Mujīb
  "?al/3w'a:siA", // 45 Al-Wāsiʿ
  "?al/3Hak'i:m", // 46 Al-Ḥakīm
  "?al/3wad'u:d@-", // 47 Al-Wadūd
  "?al/3madZ'i:d@-", // 48 Al-Majīd
  "?al/3b'a:AiT", // 49 Al-Bāʿith
  "?aS:ah'i:d@-", // 50 Ash-Shahīd
  "?al/3H'aq:@-", // 51 Al-Ḥaqq
  "?al/3wak'i:l/3", // 52 Al-Wakīl
  "?al/3qa.w'ij:", // 53 Al-Qawiyy
  "?al/3mat'i:n", // 54 Al-Matīn
  "?al/3wal'ij:", // 55 Al-Waliyy
  "?al/3Ham'i:d@-", // 56 Al-Ḥamīd
  "?al/3m'uHsi.:", // 57 Al-Muḥṣī
  "?al/3m'ub@-di?@-", // 58 Al-Mubdiʾ
  "?al/3muA'i:d@-", // 59 Al-Muʿīd
  "?al/3m'uHji:", // 60 Al-Muḥyī
  "?al/3mum'i:t", // 61 Al-Mumīt
  "?al/3H'aj:", // 62 Al-Ḥayy
  "?al/3qa.j:'u:m", // 63 Al-Qayyūm
  "?al/3w'a:dZid@-", // 64 Al-Wājid
  "?al/3m'a:dZid@-", // 65 Al-Mājid
  "?al/3w'a:Hid@-", // 66 Al-Wāḥid
  "?al/3?'aHad@-", // 67 Al-Aḥad
  "?as:'a.mad@-", // 68 Aṣ-Ṣamad
  "?al/3q'a.:diR", // 69 Al-Qādir
  "?al/3m'uq@-tadiR", // 70 Al-Muqtadir
  "?al/3muq'a.d:im", // 71 Al-Muqaddim
  "?al/3mu?'aX:iR", // 72 Al-Muʾakhkhir
  "?al/3?'aw:al/3", // 73 Al-Awwal
  "?al/3?'a:XiR", // 74 Al-Ākhir
  "?aZ:'a.:hiR", // 75 Aẓ-Ẓāhir
  "?al/3b'a:t[i.n", // 76 Al-Bāṭin
  "?al/3w'a:li:", // 77 Al-Wālī
  "?al/3mutaA'a:li:", // 78 Al-Mutaʿālī
  "?al/3b'aR:", // 79 Al-Barr
  "?at:aw:'a:b@-", // 80 At-Tawwāb
  "?al/3m'untaqim", // 81 Al-Muntaqim
  "?al/3Aaf'uw:", // 82 Al-ʿAfuww
  "?aR:a.?'u:f", // 83 Ar-Raʾūf
  "m'a:likul/3 m'ul/3k", // 84 Māliku l-Mulk
  "Dul/3dZal'a:li wal/3?ikR'a.:m", // 85 Dhū l-Jalāli wa-l-Ikrām
  "?al/3m'uq@-si.t[@-", // 86 Al-Muqsiṭ
  "?al/3dZ'a:miA", // 87 Al-Jāmiʿ
  "?al/3Qa.n'ij:", // 88 Al-Ghaniyy
  "?al/3m'uQni:", // 89 Al-Mughnī
  "?al/3m'a:niA", // 90 Al-Māniʿ
  "?adH:'a.:R:", // 91 Aḍ-Ḍārr
  "?an:'a:fiA", // 92 An-Nāfiʿ
  "?an:'u:R", // 93 An-Nūr
  "?al/3h'a:di:", // 94 Al-Hādī
  "?al/3bad'i:A", // 95 Al-Badīʿ
  "?al/3b'a:qi:", // 96 Al-Bāqī
  "?al/3w'a:RiT", // 97 Al-Wārith
  "?aR:a.S'i:d@-", // 98 Ar-Rashīd
  "?as:a.b'u:R", // 99 Aṣ-Ṣabūr
];
