import type { Name } from './types';

type Invocation = Pick<
  Name,
  'invocationAr' | 'invocationPhonetic' | 'invocationFr' | 'invocationEn'
>;

const QABID_BASIT_INVOCATION: Invocation = {
  invocationAr: 'يَا قَابِضُ، يَا بَاسِطُ، ارْزُقْنِي الصَّبْرَ فِي الضِّيقِ وَالشُّكْرَ فِي السَّعَةِ.',
  invocationPhonetic: 'Yâ Qâbid, yâ Bâsit, ourzouqni s-sabra fi d-dîqi wach-choukra fi s-sa‘a.',
  invocationFr:
    'Ô Toi qui restreins, ô Toi qui étends Tes dons, accorde-moi la patience dans la gêne et la gratitude dans l’aisance.',
  invocationEn: 'O Withholder, O Extender, grant me patience in hardship and gratitude in plenty.',
};

const KHAFID_RAFI_INVOCATION: Invocation = {
  invocationAr: 'يَا خَافِضُ، يَا رَافِعُ، ارْفَعْنِي بِطَاعَتِكَ وَلَا تَخْفِضْنِي بِذَنْبِي.',
  invocationPhonetic: 'Yâ Khâfid, yâ Râfi‘, irfa‘nî bi-tâ‘atika wa-lâ takhfidnî bi-dhanbî.',
  invocationFr:
    'Ô Toi qui abaisses, ô Toi qui élèves, élève-moi par mon obéissance envers Toi et ne m’abaisse pas pour mon péché.',
  invocationEn:
    'O You who lower, O You who raise, raise me through obedience to You and do not lower me for my sin.',
};

const MOUIZZ_MOUDHILL_INVOCATION: Invocation = {
  invocationAr: 'يَا مُعِزُّ، يَا مُذِلُّ، أَعِزَّنِي بِالتَّقْوَى وَنَجِّنِي مِنْ ذُلِّ الْمَعْصِيَةِ.',
  invocationPhonetic:
    'Yâ Mou‘izz, yâ Moudhill, a‘izzanî bit-taqwâ wa-najjinî min dhoulli l-ma‘siya.',
  invocationFr:
    'Ô Toi qui honores, ô Toi qui humilies, honore-moi par la piété et sauve-moi de l’humiliation du péché.',
  invocationEn:
    'O Giver of Honour, O You who humble, honour me with piety and save me from the disgrace of sin.',
};

const MOUHYI_MOUMIT_INVOCATION: Invocation = {
  invocationAr: 'يَا مُحْيِي، يَا مُمِيتُ، أَحْيِنِي عَلَى طَاعَتِكَ وَأَحْسِنْ خَاتِمَتِي عِنْدَ الْمَوْتِ.',
  invocationPhonetic: 'Yâ Mouhyî, yâ Moumît, ahyinî ‘alâ tâ‘atika wa-ahsin khâtimatî ‘inda l-mawt.',
  invocationFr:
    'Ô Toi qui donnes la vie, ô Toi qui fais mourir, fais-moi vivre en T’obéissant et accorde-moi une bonne fin à l’heure de la mort.',
  invocationEn:
    'O Giver of Life, O Giver of Death, let me live in obedience to You and grant me a good end when death comes.',
};

const MOUQADDIM_MOUAKHKHIR_INVOCATION: Invocation = {
  invocationAr: 'يَا مُقَدِّمُ، يَا مُؤَخِّرُ، قَدِّمْنِي إِلَى كُلِّ خَيْرٍ وَأَخِّرْنِي عَنْ كُلِّ شَرٍّ.',
  invocationPhonetic:
    'Yâ Mouqaddim, yâ Mou’akhkhir, qaddimnî ilâ koulli khayrin wa-akhkhirnî ‘an koulli charr.',
  invocationFr:
    'Ô Toi qui fais avancer, ô Toi qui retardes, fais-moi avancer vers tout bien et tiens-moi en retrait de tout mal.',
  invocationEn:
    'O Advancer, O Delayer, bring me forward to all good and hold me back from all evil.',
};

const AWWAL_AKHIR_INVOCATION: Invocation = {
  invocationAr: 'يَا أَوَّلُ، يَا آخِرُ، أَصْلِحْ أَوَّلَ أَمْرِي وَآخِرَهُ.',
  invocationPhonetic: 'Yâ Awwal, yâ Âkhir, aslih awwala amrî wa-âkhirah.',
  invocationFr:
    'Ô Toi le Premier, ô Toi le Dernier, rends bons le début et la fin de ce que j’entreprends.',
  invocationEn:
    'O You, the First and the Last, set right the beginning and the end of what I undertake.',
};

const ZAHIR_BATIN_INVOCATION: Invocation = {
  invocationAr: 'يَا ظَاهِرُ، يَا بَاطِنُ، طَهِّرْ ظَاهِرِي وَبَاطِنِي.',
  invocationPhonetic: 'Yâ Zâhir, yâ Bâtin, tahhir zâhirî wa-bâtinî.',
  invocationFr:
    'Ô Toi l’Apparent, ô Toi le Caché, purifie en moi ce qui paraît et ce qui est caché.',
  invocationEn: 'O Manifest One, O Hidden One, purify me outwardly and inwardly.',
};

const MOUNTAQIM_AFOUWW_INVOCATION: Invocation = {
  invocationAr: 'يَا مُنْتَقِمُ، يَا عَفُوُّ، أَجِرْنِي مِنْ عِقَابِكَ وَامْحُ ذُنُوبِي بِعَفْوِكَ.',
  invocationPhonetic: 'Yâ Mountaqim, yâ ‘Afouww, ajirnî min ‘iqâbika wamhou dhounoûbî bi-‘afwik.',
  invocationFr:
    'Ô Toi qui châties avec justice, ô Toi qui effaces les fautes, préserve-moi de Ton châtiment et efface mes péchés par Ton pardon.',
  invocationEn:
    'O You who are just in retribution, O Pardoner, spare me Your punishment and erase my sins by Your pardon.',
};

const DARR_NAFI_INVOCATION: Invocation = {
  invocationAr: 'يَا ضَارُّ، يَا نَافِعُ، اصْرِفْ عَنِّي مَا يَضُرُّنِي وَيَسِّرْ لِي مَا يَنْفَعُنِي.',
  invocationPhonetic: 'Yâ Dârr, yâ Nâfi‘, isrif ‘annî mâ yadourrounî wa-yassir lî mâ yanfa‘ounî.',
  invocationFr:
    'Ô Toi qui envoies l’adversité, ô Toi qui procures le bien, détourne de moi ce qui me nuit et facilite-moi ce qui m’est utile.',
  invocationEn:
    'O Sender of Adversity, O Giver of Benefit, avert from me what harms me and make easy for me what benefits me.',
};

/**
 * Suggested invocations, keyed by name id. They are model-written, not quotations of the Quran or
 * of a hadith, and no scholar has reviewed them. The two names of a pair share one invocation.
 *
 * `invocationAr` is in NFC and carries every case ending. `invocationPhonetic` uses the pausal form
 * before each comma and the full stop, and shortens a long vowel before an elided hamzat al-wasl.
 */
export const INVOCATIONS: Readonly<Record<number, Invocation>> = {
  1: {
    invocationAr: 'يَا رَحْمَٰنُ، اشْمَلْنِي بِرَحْمَتِكَ الْوَاسِعَةِ.',
    invocationPhonetic: 'Yâ Rahmân, ichmalnî bi-rahmatika l-wâsi‘a.',
    invocationFr: 'Ô Tout Miséricordieux, enveloppe-moi de Ta vaste miséricorde.',
    invocationEn: 'O All-Merciful, enfold me in Your vast mercy.',
  },
  2: {
    invocationAr: 'يَا رَحِيمُ، ارْحَمْ ضَعْفِي وَاجْعَلْ قَلْبِي رَحِيمًا.',
    invocationPhonetic: 'Yâ Rahîm, irham da‘fî waj‘al qalbî rahîmâ.',
    invocationFr:
      'Ô Très Miséricordieux, aie pitié de ma faiblesse et rends mon cœur miséricordieux.',
    invocationEn: 'O Ever-Merciful, have mercy on my weakness and make my heart merciful.',
  },
  3: {
    invocationAr: 'يَا مَلِكُ، أَعِنِّي عَلَى طَاعَةِ أَمْرِكَ.',
    invocationPhonetic: 'Yâ Malik, a‘innî ‘alâ tâ‘ati amrik.',
    invocationFr: 'Ô Souverain, aide-moi à obéir à Ton ordre.',
    invocationEn: 'O King, help me to obey Your command.',
  },
  4: {
    invocationAr: 'يَا قُدُّوسُ، طَهِّرْ قَلْبِي مِنْ كُلِّ مَا لَا يُرْضِيكَ.',
    invocationPhonetic: 'Yâ Qouddoûs, tahhir qalbî min koulli mâ lâ yourdîk.',
    invocationFr: 'Ô Très Saint, purifie mon cœur de tout ce qui Te déplaît.',
    invocationEn: 'O Most Holy, purify my heart of all that displeases You.',
  },
  5: {
    invocationAr: 'يَا سَلَامُ، سَلِّمْنِي وَأَهْلِي مِنْ كُلِّ سُوءٍ.',
    invocationPhonetic: 'Yâ Salâm, sallimnî wa-ahlî min koulli soû’.',
    invocationFr: 'Ô Source de paix, préserve-nous de tout mal, ma famille et moi.',
    invocationEn: 'O Source of Peace, keep me and my family safe from all harm.',
  },
  6: {
    invocationAr: 'يَا مُؤْمِنُ، امْلَأْ قَلْبِي أَمْنًا وَإِيمَانًا.',
    invocationPhonetic: 'Yâ Mou’min, imla’ qalbî amnan wa-îmânâ.',
    invocationFr: 'Ô Toi qui rassures, emplis mon cœur de quiétude et de foi.',
    invocationEn: 'O Giver of Security, fill my heart with security and faith.',
  },
  7: {
    invocationAr: 'يَا مُهَيْمِنُ، احْفَظْنِي بِرِعَايَتِكَ فِي كُلِّ أَحْوَالِي.',
    invocationPhonetic: 'Yâ Mouhaymin, ihfaznî bi-ri‘âyatika fî koulli ahwâlî.',
    invocationFr: 'Ô Gardien suprême, garde-moi sous Ta protection en toute situation.',
    invocationEn: 'O Overseer, keep me in Your care in every situation.',
  },
  8: {
    invocationAr: 'يَا عَزِيزُ، أَعِزَّنِي بِالْإِيمَانِ بِكَ.',
    invocationPhonetic: 'Yâ ‘Azîz, a‘izzanî bil-îmâni bik.',
    invocationFr: 'Ô Tout-Puissant, donne-moi force et dignité par la foi en Toi.',
    invocationEn: 'O Almighty, give me strength and dignity through faith in You.',
  },
  9: {
    invocationAr: 'يَا جَبَّارُ، اجْبُرْ كَسْرَ قَلْبِي.',
    invocationPhonetic: 'Yâ Jabbâr, oujbour kasra qalbî.',
    invocationFr: 'Ô Toi l’Irrésistible, répare mon cœur brisé.',
    invocationEn: 'O Compeller, mend my broken heart.',
  },
  10: {
    invocationAr: 'يَا مُتَكَبِّرُ، نَقِّ قَلْبِي مِنَ الْكِبْرِ وَارْزُقْنِي التَّوَاضُعَ.',
    invocationPhonetic: 'Yâ Moutakabbir, naqqi qalbî mina l-kibri warzouqni t-tawâdou‘.',
    invocationFr: 'Ô Toi le Suprême, purifie mon cœur de l’orgueil et accorde-moi l’humilité.',
    invocationEn: 'O Supreme, cleanse my heart of pride and grant me humility.',
  },
  11: {
    invocationAr: 'يَا خَالِقُ، أَعِنِّي عَلَى مَا خَلَقْتَنِي لَهُ.',
    invocationPhonetic: 'Yâ Khâliq, a‘innî ‘alâ mâ khalaqtanî lah.',
    invocationFr: 'Ô Créateur, aide-moi à accomplir ce pour quoi Tu m’as donné la vie.',
    invocationEn: 'O Creator, help me to do what You created me for.',
  },
  12: {
    invocationAr: 'يَا بَارِئُ، أَصْلِحْ نَفْسِي كَمَا أَحْكَمْتَ خَلْقِي.',
    invocationPhonetic: 'Yâ Bâri’, aslih nafsî kamâ ahkamta khalqî.',
    invocationFr: 'Ô Toi qui fais exister, rends mon âme droite, comme Tu as parfait ma création.',
    invocationEn: 'O Maker, set my soul right, as You have perfected my creation.',
  },
  13: {
    invocationAr: 'يَا مُصَوِّرُ، صَوَّرْتَنِي بِحِكْمَتِكَ فَزَيِّنِّي بِحُسْنِ الْخُلُقِ.',
    invocationPhonetic: 'Yâ Mousawwir, sawwartanî bi-hikmatika fa-zayyinnî bi-housni l-khoulouq.',
    invocationFr:
      'Ô Toi qui façonnes, Tu m’as donné forme par Ta sagesse, pare-moi donc d’un bon caractère.',
    invocationEn: 'O Fashioner, You shaped me in Your wisdom, so adorn me with good character.',
  },
  14: {
    invocationAr: 'يَا غَفَّارُ، اغْفِرْ لِي ذُنُوبِي وَإِنْ تَكَرَّرَتْ.',
    invocationPhonetic: 'Yâ Ghaffâr, ighfir lî dhounoûbî wa-in takarrarat.',
    invocationFr:
      'Ô Toi qui pardonnes sans cesse, pardonne-moi mes péchés, même s’ils se répètent.',
    invocationEn: 'O Ever-Forgiving, forgive me my sins, even when they recur.',
  },
  15: {
    invocationAr: 'يَا قَهَّارُ، أَعِنِّي عَلَى قَهْرِ هَوَايَ.',
    invocationPhonetic: 'Yâ Qahhâr, a‘innî ‘alâ qahri hawây.',
    invocationFr: 'Ô Dominateur, aide-moi à dominer mes passions.',
    invocationEn: 'O Subduer, help me to subdue my desires.',
  },
  16: {
    invocationAr: 'يَا وَهَّابُ، هَبْ لِي مِنْ عَطَايَاكَ مَا يُقَرِّبُنِي إِلَيْكَ.',
    invocationPhonetic: 'Yâ Wahhâb, hab lî min ‘atâyâka mâ youqarribounî ilayk.',
    invocationFr: 'Ô Grand Donateur, accorde-moi, parmi Tes dons, ce qui me rapproche de Toi.',
    invocationEn: 'O Bestower, grant me those of Your gifts that bring me closer to You.',
  },
  17: {
    invocationAr: 'يَا رَزَّاقُ، ارْزُقْنِي مِنَ الْحَلَالِ مَا يَكْفِينِي.',
    invocationPhonetic: 'Yâ Razzâq, ourzouqnî mina l-halâli mâ yakfînî.',
    invocationFr: 'Ô Pourvoyeur, accorde-moi une subsistance licite qui me suffise.',
    invocationEn: 'O Provider, grant me lawful provision that is enough for me.',
  },
  18: {
    invocationAr: 'يَا فَتَّاحُ، افْتَحْ لِي أَبْوَابَ الْخَيْرِ وَالْفَهْمِ.',
    invocationPhonetic: 'Yâ Fattâh, iftah lî abwâba l-khayri wal-fahm.',
    invocationFr: 'Ô Toi qui ouvres, ouvre-moi les portes du bien et de la compréhension.',
    invocationEn: 'O Opener, open for me the doors to goodness and understanding.',
  },
  19: {
    invocationAr: 'يَا عَلِيمُ، عَلِّمْنِي مَا أَجْهَلُ مِنْ دِينِي.',
    invocationPhonetic: 'Yâ ‘Alîm, ‘allimnî mâ ajhalou min dînî.',
    invocationFr: 'Ô Omniscient, enseigne-moi ce que j’ignore de ma religion.',
    invocationEn: 'O All-Knowing, teach me what I do not know of my religion.',
  },
  20: QABID_BASIT_INVOCATION,
  21: QABID_BASIT_INVOCATION,
  22: KHAFID_RAFI_INVOCATION,
  23: KHAFID_RAFI_INVOCATION,
  24: MOUIZZ_MOUDHILL_INVOCATION,
  25: MOUIZZ_MOUDHILL_INVOCATION,
  26: {
    invocationAr: 'يَا سَمِيعُ، اسْمَعْ شَكْوَايَ وَفَرِّجْ هَمِّي.',
    invocationPhonetic: 'Yâ Samî‘, isma‘ chakwâya wa-farrij hammî.',
    invocationFr: 'Ô Toi qui entends tout, entends ma plainte et dissipe mon souci.',
    invocationEn: 'O All-Hearing, hear my lament and relieve my worry.',
  },
  27: {
    invocationAr: 'يَا بَصِيرُ، بَصِّرْنِي بِعُيُوبِي وَأَعِنِّي عَلَى إِصْلَاحِهَا.',
    invocationPhonetic: 'Yâ Basîr, bassirnî bi-‘ouyoûbî wa-a‘innî ‘alâ islâhihâ.',
    invocationFr: 'Ô Toi qui vois tout, fais-moi voir mes défauts et aide-moi à les corriger.',
    invocationEn: 'O All-Seeing, let me see my faults and help me to correct them.',
  },
  28: {
    invocationAr: 'يَا حَكَمُ، اجْعَلْ قَلْبِي رَاضِيًا بِحُكْمِكَ.',
    invocationPhonetic: 'Yâ Hakam, ij‘al qalbî râdiyan bi-houkmik.',
    invocationFr: 'Ô Juge, rends mon cœur satisfait de Ton jugement.',
    invocationEn: 'O Judge, make my heart content with Your judgement.',
  },
  29: {
    invocationAr: 'يَا عَدْلُ، أَعِنِّي عَلَى الْعَدْلِ فِي قَوْلِي وَفِعْلِي.',
    invocationPhonetic: 'Yâ ‘Adl, a‘innî ‘ala l-‘adli fî qawlî wa-fi‘lî.',
    invocationFr: 'Ô Toi le Juste, aide-moi à être juste dans mes paroles et mes actes.',
    invocationEn: 'O Just One, help me to be just in word and deed.',
  },
  30: {
    invocationAr: 'يَا لَطِيفُ، الْطُفْ بِي فِي كُلِّ مَا قَدَّرْتَهُ لِي.',
    invocationPhonetic: 'Yâ Latîf, oultouf bî fî koulli mâ qaddartahou lî.',
    invocationFr:
      'Ô Toi le Subtil et Doux, traite-moi avec douceur dans tout ce que Tu m’as destiné.',
    invocationEn: 'O Subtle and Gentle One, be gentle with me in all that You have decreed for me.',
  },
  31: {
    invocationAr: 'يَا خَبِيرُ، أَصْلِحْ مَا تَعْلَمُهُ مِنْ خَفَايَا نَفْسِي.',
    invocationPhonetic: 'Yâ Khabîr, aslih mâ ta‘lamouhou min khafâyâ nafsî.',
    invocationFr: 'Ô Parfait Connaisseur, corrige ce que Tu sais être caché au fond de mon âme.',
    invocationEn: 'O All-Aware, set right what You know lies hidden in my soul.',
  },
  32: {
    invocationAr: 'يَا حَلِيمُ، عَامِلْنِي بِحِلْمِكَ وَأَعِنِّي عَلَى ضَبْطِ غَضَبِي.',
    invocationPhonetic: 'Yâ Halîm, ‘âmilnî bi-hilmika wa-a‘innî ‘alâ dabti ghadabî.',
    invocationFr: 'Ô Indulgent, traite-moi avec indulgence et aide-moi à maîtriser ma colère.',
    invocationEn: 'O Forbearing One, treat me with forbearance and help me to control my anger.',
  },
  33: {
    invocationAr: 'يَا عَظِيمُ، امْلَأْ قَلْبِي تَعْظِيمًا لَكَ.',
    invocationPhonetic: 'Yâ ‘Azîm, imla’ qalbî ta‘zîman lak.',
    invocationFr: 'Ô Toi l’Immense, emplis mon cœur de vénération pour Toi.',
    invocationEn: 'O Magnificent One, fill my heart with reverence for You.',
  },
  34: {
    invocationAr: 'يَا غَفُورُ، اغْفِرْ زَلَّاتِي وَاسْتُرْ عُيُوبِي.',
    invocationPhonetic: 'Yâ Ghafoûr, ighfir zallâtî wastour ‘ouyoûbî.',
    invocationFr: 'Ô Pardonneur, pardonne mes fautes et couvre mes défauts.',
    invocationEn: 'O All-Forgiving, forgive my lapses and cover my faults.',
  },
  35: {
    invocationAr: 'يَا شَكُورُ، تَقَبَّلْ عَمَلِي الْقَلِيلَ وَضَاعِفْ أَجْرِي.',
    invocationPhonetic: 'Yâ Chakoûr, taqabbal ‘amali l-qalîla wa-dâ‘if ajrî.',
    invocationFr:
      'Ô Toi le Reconnaissant, accepte le peu que j’accomplis et multiplie ma récompense.',
    invocationEn: 'O Appreciative One, accept the little that I do and multiply my reward.',
  },
  36: {
    invocationAr: 'يَا عَلِيُّ، ارْفَعْ هِمَّتِي إِلَى مَا يُرْضِيكَ.',
    invocationPhonetic: 'Yâ ‘Aliyy, irfa‘ himmatî ilâ mâ yourdîk.',
    invocationFr: 'Ô Très-Haut, élève mes aspirations vers ce qui Te plaît.',
    invocationEn: 'O Most High, raise my aspirations to what pleases You.',
  },
  37: {
    invocationAr: 'يَا كَبِيرُ، اجْعَلْ رِضَاكَ أَكْبَرَ غَايَاتِي.',
    invocationPhonetic: 'Yâ Kabîr, ij‘al ridâka akbara ghâyâtî.',
    invocationFr: 'Ô Très Grand, fais de Ton agrément le plus grand de mes buts.',
    invocationEn: 'O Most Great, make pleasing You the greatest of my aims.',
  },
  38: {
    invocationAr: 'يَا حَفِيظُ، احْفَظْ لِي دِينِي وَصِحَّتِي وَأَهْلِي.',
    invocationPhonetic: 'Yâ Hafîz, ihfaz lî dînî wa-sihhatî wa-ahlî.',
    invocationFr: 'Ô Préservateur, préserve ma religion, ma santé et ma famille.',
    invocationEn: 'O Preserver, preserve my religion, my health and my family.',
  },
  39: {
    invocationAr: 'يَا مُقِيتُ، ارْزُقْنِي قُوتَ الْجَسَدِ وَقُوتَ الْقَلْبِ.',
    invocationPhonetic: 'Yâ Mouqît, ourzouqnî qoûta l-jasadi wa-qoûta l-qalb.',
    invocationFr: 'Ô Nourricier, accorde-moi la nourriture du corps et celle du cœur.',
    invocationEn: 'O Nourisher, grant me nourishment for the body and for the heart.',
  },
  40: {
    invocationAr: 'يَا حَسِيبُ، اكْفِنِي هُمُومِي وَيَسِّرْ حِسَابِي.',
    invocationPhonetic: 'Yâ Hasîb, ikfinî houmoûmî wa-yassir hisâbî.',
    invocationFr:
      'Ô Toi qui tiens compte de tout, décharge-moi de mes soucis et facilite-moi la reddition des comptes.',
    invocationEn: 'O Reckoner, relieve me of my worries and make my reckoning easy.',
  },
  41: {
    invocationAr: 'يَا جَلِيلُ، ارْزُقْنِي الْخُشُوعَ لِجَلَالِكَ.',
    invocationPhonetic: 'Yâ Jalîl, ourzouqni l-khouchoû‘a li-jalâlik.',
    invocationFr: 'Ô Majestueux, accorde-moi l’humilité devant Ta majesté.',
    invocationEn: 'O Majestic One, grant me humility before Your majesty.',
  },
  42: {
    invocationAr: 'يَا كَرِيمُ، أَكْرِمْنِي بِجُودِكَ وَاجْعَلْ يَدِي سَخِيَّةً.',
    invocationPhonetic: 'Yâ Karîm, akrimnî bi-joûdika waj‘al yadî sakhiyya.',
    invocationFr: 'Ô Généreux, honore-moi de Tes largesses et rends ma main généreuse.',
    invocationEn: 'O Generous One, honour me with Your bounty and make my hand generous.',
  },
  43: {
    invocationAr: 'يَا رَقِيبُ، ارْزُقْنِي مُرَاقَبَتَكَ فِي خَلْوَتِي وَبَيْنَ النَّاسِ.',
    invocationPhonetic: 'Yâ Raqîb, ourzouqnî mourâqabataka fî khalwatî wa-bayna n-nâs.',
    invocationFr:
      'Ô Vigilant, accorde-moi la conscience de Ton regard, dans la solitude comme parmi les gens.',
    invocationEn: 'O Watchful One, keep me mindful that You see me, alone and among people.',
  },
  44: {
    invocationAr: 'يَا مُجِيبُ، أَجِبْ دُعَائِي بِمَا هُوَ خَيْرٌ لِي.',
    invocationPhonetic: 'Yâ Moujîb, ajib dou‘â’î bi-mâ houwa khayroun lî.',
    invocationFr:
      'Ô Toi qui exauces, réponds à mon invocation par ce qui est le meilleur pour moi.',
    invocationEn: 'O Answerer of Prayers, answer my prayer with what is best for me.',
  },
  45: {
    invocationAr: 'يَا وَاسِعُ، وَسِّعْ عَلَيَّ مِنْ فَضْلِكَ وَعَافِيَتِكَ.',
    invocationPhonetic: 'Yâ Wâsi‘, wassi‘ ‘alayya min fadlika wa-‘âfiyatik.',
    invocationFr: 'Ô Toi le Vaste, accorde-moi largement Ta grâce et le bien-être.',
    invocationEn: 'O All-Encompassing, grant me Your favour and well-being in abundance.',
  },
  46: {
    invocationAr: 'يَا حَكِيمُ، ارْزُقْنِي الْحِكْمَةَ فِي تَدْبِيرِ أُمُورِي.',
    invocationPhonetic: 'Yâ Hakîm, ourzouqni l-hikmata fî tadbîri oumoûrî.',
    invocationFr: 'Ô Toi le Sage, accorde-moi la sagesse dans la conduite de mes affaires.',
    invocationEn: 'O All-Wise, grant me wisdom in managing my affairs.',
  },
  47: {
    invocationAr: 'يَا وَدُودُ، اجْعَلْنِي مِمَّنْ تُحِبُّهُمْ وَيُحِبُّونَكَ.',
    invocationPhonetic: 'Yâ Wadoûd, ij‘alnî mimman touhibbouhoum wa-youhibboûnak.',
    invocationFr: 'Ô Très Aimant, place-moi parmi ceux que Tu aimes et qui T’aiment.',
    invocationEn: 'O Most Loving, place me among those whom You love and who love You.',
  },
  48: {
    invocationAr: 'يَا مَجِيدُ، أَطْلِقْ لِسَانِي بِتَمْجِيدِكَ.',
    invocationPhonetic: 'Yâ Majîd, atliq lisânî bi-tamjîdik.',
    invocationFr: 'Ô Très Glorieux, délie ma langue pour qu’elle Te glorifie.',
    invocationEn: 'O Most Glorious, free my tongue to glorify You.',
  },
  49: {
    invocationAr: 'يَا بَاعِثُ، ابْعَثْنِي يَوْمَ الْقِيَامَةِ مَعَ الصَّالِحِينَ.',
    invocationPhonetic: 'Yâ Bâ‘ith, ib‘athnî yawma l-qiyâmati ma‘a s-sâlihîn.',
    invocationFr:
      'Ô Toi qui ressuscites les morts, ressuscite-moi avec les vertueux au Jour de la Résurrection.',
    invocationEn: 'O Resurrector, raise me with the righteous on the Day of Resurrection.',
  },
  50: {
    invocationAr: 'يَا شَهِيدُ، أَنْتَ تَشْهَدُ عَمَلِي فَارْزُقْنِي الصِّدْقَ فِيهِ.',
    invocationPhonetic: 'Yâ Chahîd, anta tachhadou ‘amalî farzouqni s-sidqa fîh.',
    invocationFr: 'Ô Témoin, Tu es témoin de mes actes, accorde-moi donc d’y être sincère.',
    invocationEn: 'O Witness, You witness my deeds, so grant me sincerity in them.',
  },
  51: {
    invocationAr: 'يَا حَقُّ، اهْدِنِي إِلَى الْحَقِّ وَثَبِّتْنِي عَلَيْهِ.',
    invocationPhonetic: 'Yâ Haqq, ihdinî ila l-haqqi wa-thabbitnî ‘alayh.',
    invocationFr: 'Ô Toi le Vrai, guide-moi vers la vérité et affermis-moi en elle.',
    invocationEn: 'O Truth, guide me to the truth and keep me firm in it.',
  },
  52: {
    invocationAr: 'يَا وَكِيلُ، ارْزُقْنِي حُسْنَ التَّوَكُّلِ عَلَيْكَ.',
    invocationPhonetic: 'Yâ Wakîl, ourzouqnî housna t-tawakkouli ‘alayk.',
    invocationFr: 'Ô Garant, accorde-moi de m’en remettre pleinement à Toi.',
    invocationEn: 'O Trustee, grant me true reliance on You.',
  },
  53: {
    invocationAr: 'يَا قَوِيُّ، قَوِّنِي عَلَى فِعْلِ الْخَيْرِ.',
    invocationPhonetic: 'Yâ Qawiyy, qawwinî ‘alâ fi‘li l-khayr.',
    invocationFr: 'Ô Toi le Fort, donne-moi la force de faire le bien.',
    invocationEn: 'O Strong One, give me the strength to do good.',
  },
  54: {
    invocationAr: 'يَا مَتِينُ، ثَبِّتْ عَزْمِي عِنْدَ الشَّدَائِدِ.',
    invocationPhonetic: 'Yâ Matîn, thabbit ‘azmî ‘inda ch-chadâ’id.',
    invocationFr: 'Ô Inébranlable, affermis ma résolution dans les difficultés.',
    invocationEn: 'O Firm One, make my resolve firm in times of hardship.',
  },
  55: {
    invocationAr: 'يَا وَلِيُّ، تَوَلَّنِي بِعِنَايَتِكَ وَنَصْرِكَ.',
    invocationPhonetic: 'Yâ Waliyy, tawallanî bi-‘inâyatika wa-nasrik.',
    invocationFr: 'Ô Allié protecteur, entoure-moi de Ta sollicitude et de Ton secours.',
    invocationEn: 'O Protecting Ally, look after me with Your care and Your help.',
  },
  56: {
    invocationAr: 'يَا حَمِيدُ، أَلْهِمْنِي حَمْدَكَ فِي كُلِّ حِينٍ.',
    invocationPhonetic: 'Yâ Hamîd, alhimnî hamdaka fî koulli hîn.',
    invocationFr: 'Ô Toi qui es digne de louange, inspire-moi de Te louer à tout moment.',
    invocationEn: 'O Praiseworthy One, inspire me to praise You at all times.',
  },
  57: {
    invocationAr: 'يَا مُحْصِي، اغْفِرْ لِي مَا أَحْصَيْتَ مِنْ ذُنُوبِي.',
    invocationPhonetic: 'Yâ Mouhsî, ighfir lî mâ ahsayta min dhounoûbî.',
    invocationFr: 'Ô Toi qui dénombres tout, pardonne-moi mes péchés, dont Tu as tenu le compte.',
    invocationEn: 'O You who count all, forgive me my sins, which You have counted.',
  },
  58: {
    invocationAr: 'يَا مُبْدِئُ، بَارِكْ لِي فِي كُلِّ خَيْرٍ أَبْدَأُ بِهِ.',
    invocationPhonetic: 'Yâ Moubdi’, bârik lî fî koulli khayrin abda’ou bih.',
    invocationFr: 'Ô Initiateur, bénis pour moi tout bien que j’entreprends.',
    invocationEn: 'O Originator, bless for me every good thing that I begin.',
  },
  59: {
    invocationAr: 'يَا مُعِيدُ، أَعِنِّي عَلَى الْعَمَلِ لِيَوْمِ الْمَعَادِ.',
    invocationPhonetic: 'Yâ Mou‘îd, a‘innî ‘ala l-‘amali li-yawmi l-ma‘âd.',
    invocationFr: 'Ô Toi qui recrées, aide-moi à œuvrer pour le Jour du Retour.',
    invocationEn: 'O Restorer, help me to work for the Day of Return.',
  },
  60: MOUHYI_MOUMIT_INVOCATION,
  61: MOUHYI_MOUMIT_INVOCATION,
  62: {
    invocationAr: 'يَا حَيُّ، أَحْيِ قَلْبِي بِذِكْرِكَ.',
    invocationPhonetic: 'Yâ Hayy, ahyi qalbî bi-dhikrik.',
    invocationFr: 'Ô Vivant, fais vivre mon cœur par Ton évocation.',
    invocationEn: 'O Ever-Living, give life to my heart through remembrance of You.',
  },
  63: {
    invocationAr: 'يَا قَيُّومُ، أَقِمْ حَيَاتِي عَلَى مَا يُرْضِيكَ.',
    invocationPhonetic: 'Yâ Qayyoûm, aqim hayâtî ‘alâ mâ yourdîk.',
    invocationFr: 'Ô Toi par qui tout subsiste, fais reposer ma vie sur ce qui Te plaît.',
    invocationEn: 'O Sustainer of All, establish my life on what pleases You.',
  },
  64: {
    invocationAr: 'يَا وَاجِدُ، سُدَّ حَاجَتِي مِنْ خَزَائِنِكَ الَّتِي لَا تَنْفَدُ.',
    invocationPhonetic: 'Yâ Wâjid, soudda hâjatî min khazâ’inika llatî lâ tanfad.',
    invocationFr: 'Ô Toi à qui rien ne manque, comble mon besoin par Tes trésors inépuisables.',
    invocationEn: 'O You who lack nothing, meet my need from Your inexhaustible treasures.',
  },
  65: {
    invocationAr: 'يَا مَاجِدُ، جُدْ عَلَيَّ بِنُبْلِ الْأَخْلَاقِ.',
    invocationPhonetic: 'Yâ Mâjid, joud ‘alayya bi-noubli l-akhlâq.',
    invocationFr: 'Ô Illustre, fais-moi don d’un noble caractère.',
    invocationEn: 'O Illustrious One, bestow on me a noble character.',
  },
  66: {
    invocationAr: 'يَا وَاحِدُ، ثَبِّتْنِي عَلَى تَوْحِيدِكَ.',
    invocationPhonetic: 'Yâ Wâhid, thabbitnî ‘alâ tawhîdik.',
    invocationFr: 'Ô Toi l’Unique, affermis-moi dans la foi en Ton unicité.',
    invocationEn: 'O You who are One, keep me firm in the belief in Your oneness.',
  },
  67: {
    invocationAr: 'يَا أَحَدُ، اجْعَلْ عِبَادَتِي خَالِصَةً لَكَ وَحْدَكَ.',
    invocationPhonetic: 'Yâ Ahad, ij‘al ‘ibâdatî khâlisatan laka wahdak.',
    invocationFr: 'Ô Toi l’Un, fais que mon adoration soit vouée à Toi seul.',
    invocationEn: 'O One and Only, make my worship sincere, for You alone.',
  },
  68: {
    invocationAr: 'يَا صَمَدُ، اقْضِ حَاجَتِي وَلَا تُحْوِجْنِي إِلَى غَيْرِكَ.',
    invocationPhonetic: 'Yâ Samad, iqdi hâjatî wa-lâ touhwijnî ilâ ghayrik.',
    invocationFr: 'Ô Recours suprême, réponds à mon besoin et ne me fais dépendre que de Toi.',
    invocationEn: 'O Eternal Refuge, fulfil my need and let me depend on none but You.',
  },
  69: {
    invocationAr: 'يَا قَادِرُ، يَسِّرْ لِي مَا عَجَزْتُ عَنْهُ.',
    invocationPhonetic: 'Yâ Qâdir, yassir lî mâ ‘ajaztou ‘anh.',
    invocationFr: 'Ô Toi qui peux tout, facilite-moi ce que je n’ai pas pu accomplir.',
    invocationEn: 'O Able One, make easy for me what I have been unable to do.',
  },
  70: {
    invocationAr: 'يَا مُقْتَدِرُ، اصْرِفْ عَنِّي بِقُدْرَتِكَ مَا لَا أُطِيقُ.',
    invocationPhonetic: 'Yâ Mouqtadir, isrif ‘annî bi-qoudratika mâ lâ outîq.',
    invocationFr: 'Ô Omnipotent, écarte de moi, par Ta puissance, ce que je ne peux supporter.',
    invocationEn: 'O Omnipotent One, spare me, by Your power, what I cannot bear.',
  },
  71: MOUQADDIM_MOUAKHKHIR_INVOCATION,
  72: MOUQADDIM_MOUAKHKHIR_INVOCATION,
  73: AWWAL_AKHIR_INVOCATION,
  74: AWWAL_AKHIR_INVOCATION,
  75: ZAHIR_BATIN_INVOCATION,
  76: ZAHIR_BATIN_INVOCATION,
  77: {
    invocationAr: 'يَا وَالِي، تَوَلَّ أُمُورِي بِحُسْنِ تَدْبِيرِكَ.',
    invocationPhonetic: 'Yâ Wâlî, tawalla oumoûrî bi-housni tadbîrik.',
    invocationFr: 'Ô Toi qui gouvernes, prends en charge mes affaires et conduis-les au mieux.',
    invocationEn: 'O Governor, take charge of my affairs and direct them for the best.',
  },
  78: {
    invocationAr: 'يَا مُتَعَالِي، نَزِّهْ قَلْبِي عَنْ كُلِّ ظَنٍّ لَا يَلِيقُ بِكَ.',
    invocationPhonetic: 'Yâ Mouta‘âlî, nazzih qalbî ‘an koulli zannin lâ yalîqou bik.',
    invocationFr: 'Ô Toi le Sublime, éloigne mon cœur de toute pensée indigne de Toi.',
    invocationEn: 'O Most Exalted, keep my heart free of any thought unworthy of You.',
  },
  79: {
    invocationAr: 'يَا بَرُّ، أَفِضْ عَلَيَّ مِنْ بِرِّكَ وَاجْعَلْنِي مِنَ الْأَبْرَارِ.',
    invocationPhonetic: 'Yâ Barr, afid ‘alayya min birrika waj‘alnî mina l-abrâr.',
    invocationFr: 'Ô Bienfaisant, comble-moi de Ta bonté et place-moi parmi les gens de bien.',
    invocationEn:
      'O Source of Goodness, shower me with Your goodness and place me among the virtuous.',
  },
  80: {
    invocationAr: 'يَا تَوَّابُ، وَفِّقْنِي لِتَوْبَةٍ صَادِقَةٍ وَاقْبَلْهَا مِنِّي.',
    invocationPhonetic: 'Yâ Tawwâb, waffiqnî li-tawbatin sâdiqatin waqbalhâ minnî.',
    invocationFr:
      'Ô Toi qui agrées le repentir, conduis-moi à un repentir sincère et accepte-le de moi.',
    invocationEn: 'O Accepter of Repentance, lead me to sincere repentance and accept it from me.',
  },
  81: MOUNTAQIM_AFOUWW_INVOCATION,
  82: MOUNTAQIM_AFOUWW_INVOCATION,
  83: {
    invocationAr: 'يَا رَءُوفُ، ارْأَفْ بِي وَخَفِّفْ عَنِّي كُلَّ مَشَقَّةٍ.',
    invocationPhonetic: 'Yâ Ra’oûf, ir’af bî wa-khaffif ‘annî koulla machaqqa.',
    invocationFr: 'Ô Compatissant, aie compassion de moi et allège toutes mes peines.',
    invocationEn: 'O Compassionate One, show me compassion and lighten my every hardship.',
  },
  84: {
    invocationAr: 'يَا مَالِكَ الْمُلْكِ، أَعِنِّي عَلَى حُسْنِ التَّصَرُّفِ فِيمَا مَلَّكْتَنِي.',
    invocationPhonetic: 'Yâ Mâlika l-Moulk, a‘innî ‘alâ housni t-tasarroufi fîmâ mallaktanî.',
    invocationFr:
      'Ô Maître de la royauté, aide-moi à bien user de ce que Tu m’as donné de posséder.',
    invocationEn: 'O Owner of Sovereignty, help me to make good use of what You have let me own.',
  },
  85: {
    invocationAr: 'يَا ذَا الْجَلَالِ وَالْإِكْرَامِ، امْلَأْ قَلْبِي إِجْلَالًا لَكَ وَأَكْرِمْنِي بِرِضَاكَ.',
    invocationPhonetic: 'Yâ Dhal-Jalâli wal-Ikrâm, imla’ qalbî ijlâlan laka wa-akrimnî bi-ridâk.',
    invocationFr:
      'Ô Toi qui es plein de majesté et de largesse, emplis mon cœur de révérence pour Toi et honore-moi de Ton agrément.',
    invocationEn:
      'O Lord of Majesty and Bounty, fill my heart with awe of You and honour me with Your approval.',
  },
  86: {
    invocationAr: 'يَا مُقْسِطُ، أَعِنِّي عَلَى إِنْصَافِ النَّاسِ وَأَدَاءِ حُقُوقِهِمْ.',
    invocationPhonetic: 'Yâ Mouqsit, a‘innî ‘alâ insâfi n-nâsi wa-adâ’i houqoûqihim.',
    invocationFr: 'Ô Équitable, aide-moi à traiter les gens avec équité et à leur rendre leur dû.',
    invocationEn: 'O Equitable One, help me to treat people fairly and give them their due.',
  },
  87: {
    invocationAr: 'يَا جَامِعُ، اجْمَعْنِي بِأَحِبَّتِي فِي جَنَّتِكَ.',
    invocationPhonetic: 'Yâ Jâmi‘, ijma‘nî bi-ahibbatî fî jannatik.',
    invocationFr: 'Ô Rassembleur, réunis-moi avec ceux que j’aime dans Ton Paradis.',
    invocationEn: 'O Gatherer, gather me with those I love in Your Paradise.',
  },
  88: {
    invocationAr: 'يَا غَنِيُّ، ارْحَمْ فَقْرِي وَحَاجَتِي إِلَيْكَ.',
    invocationPhonetic: 'Yâ Ghaniyy, irham faqrî wa-hâjatî ilayk.',
    invocationFr:
      'Ô Toi qui Te suffis à Toi-même, aie pitié de ma pauvreté et du besoin que j’ai de Toi.',
    invocationEn: 'O Self-Sufficient One, have mercy on my poverty and my need of You.',
  },
  89: {
    invocationAr: 'يَا مُغْنِي، أَغْنِ قَلْبِي بِالْقَنَاعَةِ.',
    invocationPhonetic: 'Yâ Moughnî, aghni qalbî bil-qanâ‘a.',
    invocationFr: 'Ô Toi qui enrichis, enrichis mon cœur par le contentement.',
    invocationEn: 'O Enricher, enrich my heart with contentment.',
  },
  // Al-Mâni‘ is invoked with its counterpart Al-Mou‘tî, which is not in the list.
  90: {
    invocationAr: 'يَا مُعْطِي، يَا مَانِعُ، أَعْطِنِي مَا يُصْلِحُنِي وَامْنَعْ عَنِّي مَا يُؤْذِينِي.',
    invocationPhonetic: 'Yâ Mou‘tî, yâ Mâni‘, a‘tinî mâ youslihounî wamna‘ ‘annî mâ you’dhînî.',
    invocationFr:
      'Ô Toi qui donnes, ô Toi qui empêches, donne-moi ce qui est bon pour moi et écarte de moi ce qui me nuit.',
    invocationEn:
      'O Giver, O Preventer, give me what is good for me and keep from me what hurts me.',
  },
  91: DARR_NAFI_INVOCATION,
  92: DARR_NAFI_INVOCATION,
  93: {
    invocationAr: 'يَا نُورُ، أَنِرْ بَصِيرَتِي وَطَرِيقِي.',
    invocationPhonetic: 'Yâ Noûr, anir basîratî wa-tarîqî.',
    invocationFr: 'Ô Lumière, éclaire mon discernement et mon chemin.',
    invocationEn: 'O Light, illuminate my insight and my path.',
  },
  94: {
    invocationAr: 'يَا هَادِي، اهْدِ قَلْبِي وَدُلَّنِي عَلَى طَرِيقِكَ.',
    invocationPhonetic: 'Yâ Hâdî, ihdi qalbî wa-doullanî ‘alâ tarîqik.',
    invocationFr: 'Ô Guide, guide mon cœur et montre-moi Ton chemin.',
    invocationEn: 'O Guide, guide my heart and show me Your way.',
  },
  95: {
    invocationAr: 'يَا بَدِيعُ، ارْزُقْنِي التَّفَكُّرَ فِي بَدَائِعِ خَلْقِكَ.',
    invocationPhonetic: 'Yâ Badî‘, ourzouqni t-tafakkoura fî badâ’i‘i khalqik.',
    invocationFr:
      'Ô Créateur sans modèle, accorde-moi de méditer sur les merveilles de Ta création.',
    invocationEn: 'O Peerless Originator, lead me to reflect on the wonders of Your creation.',
  },
  96: {
    invocationAr: 'يَا بَاقِي، حَبِّبْ إِلَيَّ مَا يَبْقَى أَجْرُهُ عِنْدَكَ.',
    invocationPhonetic: 'Yâ Bâqî, habbib ilayya mâ yabqâ ajrouhou ‘indak.',
    invocationFr: 'Ô Éternel, fais-moi aimer ce dont la récompense demeure auprès de Toi.',
    invocationEn: 'O Everlasting One, make me love the deeds whose reward endures with You.',
  },
  97: {
    invocationAr: 'يَا وَارِثُ، أَوْرِثْنِي جَنَّتَكَ بِفَضْلِكَ.',
    invocationPhonetic: 'Yâ Wârith, awrithnî jannataka bi-fadlik.',
    invocationFr: 'Ô Héritier, fais-moi hériter de Ton Paradis par Ta grâce.',
    invocationEn: 'O Inheritor, let me inherit Your Paradise by Your grace.',
  },
  98: {
    invocationAr: 'يَا رَشِيدُ، أَرْشِدْنِي إِلَى الصَّوَابِ فِي كُلِّ أَمْرٍ.',
    invocationPhonetic: 'Yâ Rachîd, archidnî ila s-sawâbi fî koulli amr.',
    invocationFr:
      'Ô Toi qui diriges avec justesse, dirige-moi en toute chose vers ce qui est juste.',
    invocationEn: 'O Unerring Guide, direct me to what is right in every matter.',
  },
  99: {
    invocationAr: 'يَا صَبُورُ، أَعِنِّي عَلَى الصَّبْرِ عِنْدَ الْبَلَاءِ.',
    invocationPhonetic: 'Yâ Saboûr, a‘innî ‘ala s-sabri ‘inda l-balâ’.',
    invocationFr: 'Ô Très Patient, aide-moi à patienter dans l’épreuve.',
    invocationEn: 'O Most Patient, help me to be patient in times of trial.',
  },
};
