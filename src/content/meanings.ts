import type { Name } from './types';

type Meaning = Pick<Name, 'meaningFr' | 'meaningEn' | 'meaningAr'>;

/** Keyed by name id. Each text must fit the back of a flashcard: at most 230 characters. */
export const MEANINGS: Readonly<Record<number, Meaning>> = {
  1: {
    meaningFr:
      'Sa miséricorde est immense et s’étend à toutes les créatures, croyantes ou non. Ce nom, qui dit l’ampleur de la miséricorde, n’appartient qu’à Dieu.',
    meaningEn:
      'His mercy is immense and extends to all creatures, whether they believe or not. This name, which expresses the breadth of mercy, belongs to God alone.',
    meaningAr:
      'ذو الرحمة الواسعة التي تعمّ الخلق جميعًا، مؤمنهم وكافرهم. وهو اسم يختصّ بالله فلا يُسمّى به غيره.',
  },
  2: {
    meaningFr:
      'Il fait parvenir Sa miséricorde à Ses serviteurs, et tout particulièrement aux croyants. Ar-Rahmân dit l’ampleur de la miséricorde ; Ar-Rahîm, son action constante.',
    meaningEn:
      'He makes His mercy reach His servants, and the believers in particular. Ar-Rahmân expresses the breadth of mercy; Ar-Rahîm, its constant action.',
    meaningAr:
      'الذي يوصل رحمته إلى عباده، ويخصّ المؤمنين بمزيد منها. فالرحمن يدلّ على سعة الرحمة، والرحيم على وصولها إلى من يشاء.',
  },
  3: {
    meaningFr:
      'Il règne sur tout ce qui existe : Il ordonne, interdit et dispose comme Il veut. Sa royauté ne dépend de personne et ne prend jamais fin.',
    meaningEn:
      'He reigns over all that exists: He commands, forbids and disposes as He wills. His kingship depends on no one and never ends.',
    meaningAr:
      'الذي له الأمر والنهي والتصرّف في خلقه كما يشاء. لا يحتاج في ملكه إلى أحد، ولا يزول سلطانه.',
  },
  4: {
    meaningFr:
      'Il est pur de toute imperfection et de tout ce qui ne convient pas à Sa grandeur. Rien de ce que l’on imagine ne Lui ressemble.',
    meaningEn:
      'He is pure of every imperfection and of all that does not befit His greatness. Nothing that one can imagine resembles Him.',
    meaningAr: 'الطاهر المنزّه عن كل نقص وعن كل ما لا يليق بعظمته. لا يشبهه شيء مما تتصوّره الأوهام.',
  },
  5: {
    meaningFr:
      'Aucun défaut ne L’atteint, ni dans Son être, ni dans Ses attributs, ni dans Ses actes. Toute paix et tout salut viennent de Lui.',
    meaningEn:
      'No flaw touches Him in His being, His attributes or His acts. All peace and all safety come from Him.',
    meaningAr: 'الذي سلمت ذاته وصفاته وأفعاله من كل عيب وآفة. ومنه كل سلامة ينالها خلقه.',
  },
  6: {
    meaningFr:
      'Il met Ses serviteurs à l’abri de la peur, et nul n’a d’injustice à craindre de Lui. Il confirme aussi la véracité de Ses messagers et tient Sa promesse.',
    meaningEn:
      'He keeps His servants safe from fear, and no one need fear injustice from Him. He also confirms the truthfulness of His messengers and keeps His promise.',
    meaningAr:
      'الذي يهب عباده الأمن من الخوف، ويأمن الخلق من ظلمه. وهو الذي يصدّق رسله بالآيات ويفي لعباده بوعده.',
  },
  7: {
    meaningFr:
      'Il observe Ses créatures, les garde et a toute autorité sur elles. Ce nom réunit le savoir, la protection et la maîtrise.',
    meaningEn:
      'He observes His creatures, guards them and has full authority over them. This name unites knowledge, protection and control.',
    meaningAr:
      'المطّلع على خلقه، الحافظ لهم، القائم على أمورهم. وهو اسم يجمع العلم والحفظ وتمام السلطان.',
  },
  8: {
    meaningFr:
      'Il l’emporte toujours et nul ne peut Le vaincre ni Lui nuire. Ce nom dit une puissance invincible et une dignité sans égale.',
    meaningEn:
      'He always prevails, and no one can defeat or harm Him. This name expresses invincible might and unequalled dignity.',
    meaningAr: 'الغالب الذي لا يُغلب، المنيع الذي لا يبلغ أحد ضرّه. له العزة كلها ولا مثيل له.',
  },
  9: {
    meaningFr:
      'Sa volonté s’impose à tout et rien ne s’impose à Lui. Le nom évoque aussi la réparation : Il relève le faible et console les cœurs brisés.',
    meaningEn:
      'His will prevails over everything and nothing compels Him. The name also conveys mending: He restores the weak and comforts broken hearts.',
    meaningAr:
      'الذي تنفذ مشيئته في كل أحد، ولا يُكرهه أحد على شيء. وهو الذي يجبر الضعيف والقلب الكسير.',
  },
  10: {
    meaningFr:
      'La grandeur n’appartient de droit qu’à Lui : Il est au-dessus de tout mal et de toute injustice. Chez Lui, cette grandeur est perfection ; chez la créature, y prétendre est de l’orgueil.',
    meaningEn:
      'Greatness is His alone by right: He is above all evil and all injustice. In Him, this greatness is perfection; in a creature, claiming it is arrogance.',
    meaningAr:
      'المتفرّد بالكبرياء، المترفّع عن كل سوء وعن ظلم عباده. والكبرياء في حقّه كمال، وادّعاؤها من المخلوق مذموم.',
  },
  11: {
    meaningFr:
      'Il crée toute chose et lui fixe sa mesure. Cité avec Al-Bâri’ et Al-Mousawwir, ce nom désigne le premier aspect de la création : déterminer ce qui sera.',
    meaningEn:
      'He creates everything and sets its measure. Mentioned with Al-Bâri’ and Al-Mousawwir, this name denotes the first aspect of creation: determining what will be.',
    meaningAr:
      'الذي أوجد كل شيء وجعل له قدرًا. وإذا ذُكر مع البارئ والمصوّر دلّ على التقدير السابق للإيجاد.',
  },
  12: {
    meaningFr:
      'Il fait passer les êtres du néant à l’existence, distincts les uns des autres et en harmonie. Al-Khâliq indique qu’Il détermine ; Al-Bâri’, qu’Il réalise.',
    meaningEn:
      'He produces creatures from nothing, distinct from one another and in harmony. Al-Khâliq indicates that He determines; Al-Bâri’, that He brings into being.',
    meaningAr:
      'الذي يُخرج الكائنات من العدم إلى الوجود متمايزة متناسقة. فالخلق هو التقدير، والبرء هو الإيجاد على وفقه.',
  },
  13: {
    meaningFr:
      'Il donne à chaque créature la forme et les traits qu’Il veut. La diversité des visages et des espèces est Son œuvre.',
    meaningEn:
      'He gives each creature the form and features that He wills. The diversity of faces and species is His work.',
    meaningAr:
      'الذي يعطي كل مخلوق صورته وهيئته كما يشاء. ومن صنعه اختلاف الوجوه والأشكال والألوان.',
  },
  14: {
    meaningFr:
      'Il couvre les fautes et les pardonne chaque fois que Son serviteur revient à Lui. Ce nom souligne que Son pardon se renouvelle sans cesse.',
    meaningEn:
      'He covers sins and forgives them each time His servant returns to Him. This name stresses that His forgiveness is renewed again and again.',
    meaningAr:
      'الذي يستر الذنوب ويتجاوز عنها كلما رجع إليه عبده. ويدلّ هذا الاسم على تكرار المغفرة مرة بعد مرة.',
  },
  15: {
    meaningFr:
      'Toute créature est soumise à Son pouvoir, de gré ou de force. Les plus puissants eux-mêmes n’échappent pas à Son décret.',
    meaningEn:
      'Every creature is subject to His power, willingly or not. Even the mightiest do not escape His decree.',
    meaningAr:
      'الذي خضعت لسلطانه المخلوقات كلها طوعًا أو كرهًا. لا يخرج عن قضائه أحد مهما بلغت قوته.',
  },
  16: {
    meaningFr:
      'Il donne en abondance, sans y être tenu et sans rien attendre en échange. Ses dons sont une pure grâce.',
    meaningEn:
      'He gives abundantly, without obligation and without seeking anything in exchange. His gifts are pure grace.',
    meaningAr: 'الذي يعطي العطاء الكثير بلا عوض ولا غرض. هباته محض فضل منه، لا تنقطع عن خلقه.',
  },
  17: {
    meaningFr:
      'Il assure à chaque créature sa subsistance, où qu’elle soit. Il pourvoit aux corps par les biens de ce monde, et aux cœurs par la foi et le savoir.',
    meaningEn:
      'He ensures every creature’s provision, wherever it may be. He provides for bodies through worldly goods, and for hearts through faith and knowledge.',
    meaningAr:
      'المتكفّل برزق كل مخلوق حيثما كان. يرزق الأبدان ما تقوم به، ويرزق القلوب الإيمان والعلم.',
  },
  18: {
    meaningFr:
      'Il ouvre les portes de la miséricorde, de la subsistance et de la compréhension. Le nom signifie aussi le Juge, qui tranche entre Ses serviteurs et fait paraître la vérité.',
    meaningEn:
      'He opens the doors of mercy, provision and understanding. The name also means the Judge, who decides between His servants and makes the truth plain.',
    meaningAr:
      'الذي يفتح لعباده أبواب الرحمة والرزق والفهم. وهو أيضًا الحاكم الذي يقضي بينهم فيُظهر الحق.',
  },
  19: {
    meaningFr:
      'Il sait ce qui fut, ce qui est et ce qui sera, le visible comme l’invisible. Son savoir n’est ni précédé d’ignorance ni suivi d’oubli.',
    meaningEn:
      'He knows what was, what is and what will be, the seen and the unseen alike. His knowledge is neither preceded by ignorance nor followed by forgetting.',
    meaningAr:
      'الذي أحاط علمه بما كان وما يكون، وبالظاهر والخفي. لم يسبق علمَه جهل، ولا يلحقه نسيان.',
  },
  20: {
    meaningFr:
      'Il restreint la subsistance de qui Il veut, par sagesse, et reprend les âmes à leur terme. On mentionne ce nom avec Al-Bâsit, Celui qui étend Ses dons.',
    meaningEn:
      'In His wisdom He restricts the provision of whom He wills, and He takes souls at their appointed time. This name is mentioned with Al-Bâsit, the Extender.',
    meaningAr:
      'الذي يضيّق الرزق على من يشاء بحكمته، ويقبض الأرواح عند آجالها. ويُذكر مقرونًا بالباسط.',
  },
  21: {
    meaningFr:
      'Il élargit la subsistance de qui Il veut et épanouit les cœurs. Avec Al-Qâbid, ce nom rappelle que l’aisance comme la gêne viennent de Lui.',
    meaningEn:
      'He enlarges the provision of whom He wills and gladdens hearts. With Al-Qâbid, this name is a reminder that both ease and hardship come from Him.',
    meaningAr:
      'الذي يوسّع الرزق لمن يشاء بفضله ويشرح الصدور. ويدلّ مع القابض على أن السعة والضيق بيده.',
  },
  22: {
    meaningFr:
      'Il abaisse le rang de qui Il veut, en toute justice, et fait tomber les orgueilleux. On mentionne ce nom avec Ar-Râfi‘, Celui qui élève.',
    meaningEn:
      'He lowers the rank of whom He wills, with perfect justice, and brings down the arrogant. This name is mentioned with Ar-Râfi‘, the One Who Raises.',
    meaningAr: 'الذي يحطّ منزلة من يشاء بعدله، ويضع الجبابرة والمتكبرين. ويُذكر مقرونًا بالرافع.',
  },
  23: {
    meaningFr:
      'Il élève en rang qui Il veut, par la foi, le savoir et les bonnes œuvres. Avec Al-Khâfid, ce nom rappelle que tout rang dépend de Lui.',
    meaningEn:
      'He raises in rank whom He wills, through faith, knowledge and good deeds. With Al-Khâfid, this name is a reminder that every rank depends on Him.',
    meaningAr:
      'الذي يُعلي درجات من يشاء بالإيمان والعلم والعمل الصالح. ويدلّ مع الخافض على أن المنازل كلها بيده.',
  },
  24: {
    meaningFr:
      'Il accorde force et dignité à qui Il veut, et l’honneur véritable est de Lui obéir. On mentionne ce nom avec Al-Moudhill.',
    meaningEn:
      'He grants strength and dignity to whom He wills, and true honour lies in obeying Him. This name is mentioned with Al-Moudhill.',
    meaningAr: 'الذي يهب القوة والكرامة لمن يشاء، والعزّ الحقيقي في طاعته. ويُذكر مقرونًا بالمذلّ.',
  },
  25: {
    meaningFr:
      'Il retire force et dignité à qui Il veut, sans jamais être injuste. On mentionne ce nom avec Al-Mou‘izz, Celui qui honore.',
    meaningEn:
      'He withdraws strength and dignity from whom He wills, without ever being unjust. This name is mentioned with Al-Mou‘izz, the Giver of Honour.',
    meaningAr: 'الذي ينزع العزّ عمّن يشاء بعدله، ولا يظلم أحدًا. ويُذكر مقرونًا بالمعزّ.',
  },
  26: {
    meaningFr:
      'Il entend toute parole, dite à voix haute ou murmurée, sans qu’aucune voix n’en couvre une autre. Il écoute celui qui L’invoque.',
    meaningEn:
      'He hears every word, spoken aloud or whispered, and no voice distracts Him from another. He listens to whoever calls on Him.',
    meaningAr: 'الذي يسمع السرّ والجهر، ولا يشغله صوت عن صوت. وهو الذي يسمع دعاء من دعاه.',
  },
  27: {
    meaningFr:
      'Il voit toute chose, si petite ou si cachée soit-elle. Ni l’obscurité ni la distance ne Lui dérobent quoi que ce soit.',
    meaningEn:
      'He sees everything, however small or concealed. Neither darkness nor distance hides anything from Him.',
    meaningAr: 'الذي يرى كل شيء مهما دقّ أو خفي. لا يحجب بصرَه ظلام ولا بُعد.',
  },
  28: {
    meaningFr:
      'Il juge entre Ses serviteurs, ici-bas et dans l’au-delà. Nul ne peut repousser Sa décision ni la réviser.',
    meaningEn:
      'He judges between His servants in this life and the next. No one can overturn or review His decision.',
    meaningAr: 'الذي يقضي بين عباده في الدنيا والآخرة. لا يملك أحد ردّ قضائه ولا نقض حكمه.',
  },
  29: {
    meaningFr:
      'Il est parfaitement juste dans Ses décrets, Ses ordres et Sa rétribution. Il ne retranche rien d’une bonne action et ne punit personne pour la faute d’autrui.',
    meaningEn:
      'He is perfectly just in His decrees, His commands and His recompense. He takes nothing from a good deed and punishes no one for another’s sin.',
    meaningAr:
      'المنزّه عن الظلم في قضائه وشرعه وجزائه. لا ينقص أحدًا من حسناته، ولا يعاقبه بذنب غيره.',
  },
  30: {
    meaningFr:
      'Il connaît les choses les plus subtiles et traite Ses serviteurs avec douceur. Il leur fait parvenir le bien par des voies qu’ils ne soupçonnent pas.',
    meaningEn:
      'He knows the subtlest of things and treats His servants gently. He brings them good in ways that they do not perceive.',
    meaningAr: 'العالم بدقائق الأمور، الرفيق بعباده. يوصل إليهم مصالحهم من طرق خفية لا يشعرون بها.',
  },
  31: {
    meaningFr:
      'Il connaît le fond des choses, les intentions et les conséquences. Al-‘Alîm dit l’étendue de Son savoir ; Al-Khabîr, sa profondeur.',
    meaningEn:
      'He knows the inner reality of things, intentions and outcomes. Al-‘Alîm expresses the extent of His knowledge; Al-Khabîr, its depth.',
    meaningAr:
      'العالم ببواطن الأمور والنيّات والعواقب. فالعليم يدلّ على سعة العلم، والخبير على العلم بالخفايا.',
  },
  32: {
    meaningFr:
      'Il voit la désobéissance et ne Se hâte pas de punir, bien qu’Il en ait le pouvoir. Il maintient Ses bienfaits et passe sur bien des fautes.',
    meaningEn:
      'He sees disobedience and does not hasten to punish, although He is able to. He continues His favours and overlooks many sins.',
    meaningAr:
      'الذي يرى معصية عباده فلا يعاجلهم بالعقوبة مع قدرته عليهم. يوالي عليهم نعمه، ويصفح عن كثير من زلّاتهم.',
  },
  33: {
    meaningFr:
      'Sa grandeur est sans limite, dans Son être comme dans Ses attributs. Aucune intelligence ne peut la cerner.',
    meaningEn:
      'His greatness is without limit, in His being as in His attributes. No mind can encompass it.',
    meaningAr: 'الذي لا حدّ لعظمته في ذاته وصفاته. تعجز العقول عن الإحاطة به.',
  },
  34: {
    meaningFr:
      'Il couvre les péchés de qui revient à Lui, si graves soient-ils, et lui épargne le châtiment. Al-Ghaffâr indique que Son pardon se répète ; Al-Ghafoûr, qu’il est ample et entier.',
    meaningEn:
      'He covers the sins of those who return to Him, however grave, and spares them punishment. Al-Ghaffâr indicates that His forgiveness is repeated; Al-Ghafoûr, that it is ample and complete.',
    meaningAr:
      'الذي يستر ذنوب من رجع إليه مهما عظمت، ويقيه عقوبتها. فالغفّار يدلّ على تكرار المغفرة، والغفور على سعتها وتمامها.',
  },
  35: {
    meaningFr:
      'Il agrée la moindre bonne action et la récompense bien au-delà de sa valeur. Aucun effort sincère n’est perdu auprès de Lui.',
    meaningEn:
      'He accepts the smallest good deed and rewards it far beyond its worth. No sincere effort is lost with Him.',
    meaningAr: 'الذي يقبل اليسير من الطاعة ويثيب عليه الكثير. لا يضيع عنده عمل خالص.',
  },
  36: {
    meaningFr:
      'Il est au-dessus de toute Sa création, et rien n’est au-dessus de Lui. L’élévation absolue Lui appartient.',
    meaningEn:
      'He is above all His creation, and nothing is above Him. Absolute highness belongs to Him.',
    meaningAr: 'العالي على خلقه جميعًا، فليس فوقه شيء. له العلوّ المطلق.',
  },
  37: {
    meaningFr:
      'Il est plus grand que tout, et toute grandeur est petite devant la Sienne. C’est ce qu’affirme la formule « Allâhou akbar ».',
    meaningEn:
      'He is greater than everything, and all greatness is small beside His. This is what the words “Allahu akbar” affirm.',
    meaningAr: 'الذي هو أكبر من كل شيء، ويصغر أمام جلاله كل كبير. وهذا معنى قول المسلم: الله أكبر.',
  },
  38: {
    meaningFr:
      'Il préserve les cieux, la terre et ce qu’ils contiennent, et protège Ses serviteurs. Il conserve aussi leurs actes, dont aucun ne se perd.',
    meaningEn:
      'He preserves the heavens, the earth and all they hold, and protects His servants. He also keeps a record of their deeds, none of which is lost.',
    meaningAr:
      'الذي يحفظ السماوات والأرض وما فيهما، ويصون عباده من المهالك. ويحفظ عليهم أعمالهم فلا يضيع منها شيء.',
  },
  39: {
    meaningFr:
      'Il fait parvenir à chaque être la nourriture qui le maintient en vie. Le nom signifie aussi Celui qui a pouvoir sur toute chose et qui en a la garde.',
    meaningEn:
      'He brings each being the nourishment that keeps it alive. The name also means the One who has power over all things and watches over them.',
    meaningAr:
      'الذي يوصل إلى كل مخلوق القوت الذي يحيا به. ومن معانيه أيضًا المقتدر على كل شيء الحافظ له.',
  },
  40: {
    meaningFr:
      'Il tient le compte des actes et rétribue chacun en conséquence. Le nom signifie aussi qu’Il suffit à qui s’en remet à Lui.',
    meaningEn:
      'He takes account of deeds and recompenses each person accordingly. The name also means that He is sufficient for whoever relies on Him.',
    meaningAr: 'الذي يحاسب عباده على أعمالهم ويجازيهم بها. وهو أيضًا الكافي لمن توكّل عليه.',
  },
  41: {
    meaningFr:
      'Il possède tous les attributs de la majesté, comme la puissance, la royauté et la sainteté. Ce nom dit une grandeur qui inspire la révérence.',
    meaningEn:
      'He possesses all the attributes of majesty, such as might, kingship and holiness. This name expresses a greatness that inspires awe.',
    meaningAr: 'الموصوف بصفات الجلال من عزّ وملك وتقدّس. ويدلّ هذا الاسم على عظمة تملأ القلوب هيبة.',
  },
  42: {
    meaningFr:
      'Il donne avant qu’on Lui demande, et plus qu’on n’espérait. Sa générosité est aussi noblesse : Il pardonne alors qu’Il pourrait punir.',
    meaningEn:
      'He gives before being asked, and more than was hoped for. His generosity is also nobility: He pardons when He could punish.',
    meaningAr:
      'الكثير الخير، الذي يعطي قبل السؤال وفوق الرجاء. ومن كرمه أنه يعفو مع قدرته على العقاب.',
  },
  43: {
    meaningFr:
      'Il observe à chaque instant les actes, les paroles et les pensées. Ce nom souligne une attention constante, sans distraction ni sommeil.',
    meaningEn:
      'He observes deeds, words and thoughts at every moment. This name stresses constant attention, without distraction or sleep.',
    meaningAr:
      'المطّلع في كل لحظة على الأعمال والأقوال والخواطر. ويدلّ هذا الاسم على دوام المراقبة بلا غفلة ولا نوم.',
  },
  44: {
    meaningFr:
      'Il répond à qui L’invoque et secourt celui qui est dans la détresse. Sa réponse vient au moment et sous la forme que choisit Sa sagesse.',
    meaningEn:
      'He answers whoever calls on Him and helps those in distress. His answer comes at the time and in the form that His wisdom chooses.',
    meaningAr:
      'الذي يستجيب لمن دعاه ويغيث المضطرّ. وتأتي إجابته في الوقت وعلى الوجه الذي تقتضيه حكمته.',
  },
  45: {
    meaningFr:
      'Son savoir et Sa miséricorde embrassent toute chose. Sa richesse suffit à toutes les créatures sans jamais diminuer.',
    meaningEn:
      'His knowledge and His mercy embrace all things. His wealth is enough for all creatures and never diminishes.',
    meaningAr: 'الذي أحاط علمه بكل شيء وعمّت رحمته كل مخلوق. يسع غناه حاجات الخلق جميعًا ولا ينقص.',
  },
  46: {
    meaningFr:
      'Il met chaque chose à sa juste place et accomplit tout à la perfection. Rien de ce qu’Il crée ou ordonne n’est vain, même si la raison nous en échappe.',
    meaningEn:
      'He puts everything in its right place and does all things perfectly. Nothing that He creates or commands is in vain, even when its purpose escapes us.',
    meaningAr:
      'الذي يضع كل شيء في موضعه ويتقن صنعه. لا يخلق شيئًا ولا يأمر به عبثًا، وإن خفيت علينا حكمته.',
  },
  47: {
    meaningFr:
      'Il aime Ses serviteurs vertueux et ceux qui reviennent à Lui, et leur témoigne cet amour par Ses bienfaits. Il est aussi Celui qu’ils aiment plus que tout.',
    meaningEn:
      'He loves His righteous servants and those who return to Him, and shows this love through His favours. He is also the One whom they love above all.',
    meaningAr:
      'الذي يحبّ عباده الصالحين والتائبين، ويتودّد إليهم بنعمه. وهو المحبوب عندهم فوق كل محبوب.',
  },
  48: {
    meaningFr:
      'Sa gloire unit la noblesse de l’être, la beauté des actes et l’abondance des dons. De même racine qu’Al-Mâjid, ce nom en est la forme intensive.',
    meaningEn:
      'His glory unites nobility of being, beauty of action and abundance of giving. This name shares its root with Al-Mâjid and is the intensive form.',
    meaningAr:
      'الذي اجتمع له شرف الذات وحسن الأفعال وكثرة العطاء. وهو أبلغ من الماجد، وكلاهما من المجد.',
  },
  49: {
    meaningFr:
      'Il fera sortir les morts de leurs tombes pour le Jour du Jugement. Le nom signifie aussi Celui qui envoie les messagers.',
    meaningEn:
      'He will raise the dead from their graves for the Day of Judgement. The name also means the One who sends the messengers.',
    meaningAr: 'الذي يُخرج الموتى من قبورهم ليوم الحساب. وهو أيضًا الذي بعث الرسل إلى الناس.',
  },
  50: {
    meaningFr:
      'Rien ne se passe sans qu’Il en soit témoin. Au Jour du Jugement, Il témoignera de ce que chacun a fait.',
    meaningEn:
      'Nothing happens without His witnessing it. On the Day of Judgement, He will testify to what each person has done.',
    meaningAr: 'المطّلع على كل ما يجري فلا يغيب عنه شيء. ويشهد على الخلق يوم القيامة بما عملوا.',
  },
  51: {
    meaningFr:
      'Son existence est certaine et ne dépend de rien. Sa parole et Sa promesse sont vraies, et Lui seul mérite l’adoration.',
    meaningEn:
      'His existence is certain and depends on nothing. His word and His promise are true, and He alone deserves worship.',
    meaningAr: 'الثابت وجوده الذي لا شك فيه. كلامه صدق، ووعده لا يتخلّف، وهو وحده المستحق للعبادة.',
  },
  52: {
    meaningFr:
      'Il prend en charge les affaires de qui s’en remet à Lui. Tout peut Lui être confié, car Il sait tout et peut tout.',
    meaningEn:
      'He takes charge of the affairs of whoever relies on Him. Everything can be entrusted to Him, for He knows all and can do all.',
    meaningAr: 'الذي يتكفّل بأمر من اعتمد عليه. تُفوَّض إليه الأمور كلها لكمال علمه وقدرته.',
  },
  53: {
    meaningFr:
      'Sa force est parfaite et aucune faiblesse ne s’y mêle. Toute force que possède une créature vient de Lui.',
    meaningEn:
      'His strength is perfect, with no trace of weakness. Any strength that a creature has comes from Him.',
    meaningAr: 'التامّ القوة الذي لا يعتريه ضعف. وكل قوة في مخلوق فهي منه.',
  },
  54: {
    meaningFr:
      'Aucune œuvre ne Le fatigue ni ne Lui coûte. Al-Qawiyy dit la plénitude de Sa force ; Al-Matîn, sa fermeté, que rien n’entame.',
    meaningEn:
      'No work tires or burdens Him. Al-Qawiyy expresses the fullness of His strength; Al-Matîn, its firmness, which nothing weakens.',
    meaningAr:
      'الذي لا تلحقه في أفعاله مشقّة ولا تعب. فالقويّ يدلّ على تمام القوة، والمتين على شدّتها وثباتها.',
  },
  55: {
    meaningFr:
      'Il est l’allié des croyants : Il les aime, les soutient et les guide. Ce nom dit la proximité et le secours, là où Al-Wâlî dit l’autorité.',
    meaningEn:
      'He is the ally of the believers: He loves, supports and guides them. This name expresses closeness and help, where Al-Wâlî expresses authority.',
    meaningAr:
      'الذي يتولّى المؤمنين بمحبته ونصره وهدايته. فالوليّ يدلّ على القرب والنصرة، والوالي على الحكم والتدبير.',
  },
  56: {
    meaningFr:
      'Il mérite la louange pour ce qu’Il est et pour ce qu’Il fait. Elle Lui revient en toute circonstance, dans l’aisance comme dans l’épreuve.',
    meaningEn:
      'He deserves praise for what He is and for what He does. It is due to Him in every circumstance, in ease as in hardship.',
    meaningAr:
      'المستحق للحمد على كمال صفاته وجميل أفعاله. وهو المحمود على كل حال، في الرخاء والشدّة.',
  },
  57: {
    meaningFr:
      'Il connaît le nombre et le détail de toute chose. Pas une goutte, pas un souffle, pas un acte ne manque à Son décompte.',
    meaningEn:
      'He knows the number and the detail of everything. Not a drop, a breath or a deed is missing from His count.',
    meaningAr: 'العالم بعدد الأشياء وتفاصيلها. لا تفوته قطرة ولا نَفَس ولا عمل.',
  },
  58: {
    meaningFr:
      'Il commence la création et fait exister les êtres une première fois. Ce nom va avec Al-Mou‘îd, Celui qui les recrée.',
    meaningEn:
      'He begins creation and brings beings into existence for the first time. This name goes with Al-Mou‘îd, the One who creates them anew.',
    meaningAr: 'الذي ابتدأ الخلق وأنشأه أول مرة بعد أن لم يكن. ويقابله اسم المعيد.',
  },
  59: {
    meaningFr:
      'Il recrée les êtres après leur disparition, comme Il les a créés la première fois. Recommencer la création Lui est facile.',
    meaningEn:
      'He creates beings anew after they have perished, as He created them the first time. Repeating creation is easy for Him.',
    meaningAr: 'الذي يردّ الخلق بعد فنائهم كما أنشأهم أول مرة. والإعادة يسيرة عليه كالابتداء.',
  },
  60: {
    meaningFr:
      'Il donne la vie à tout être vivant et la rendra aux morts. Il fait aussi revivre la terre par la pluie, et les cœurs par la foi.',
    meaningEn:
      'He gives life to every living being and will restore it to the dead. He also revives the earth with rain, and hearts with faith.',
    meaningAr: 'الذي يهب الحياة لكل حيّ ويردّها إلى الموتى. يحيي الأرض بالمطر، والقلوب بالإيمان.',
  },
  61: {
    meaningFr:
      'Il fait mourir chaque être au terme qu’Il lui a fixé. On mentionne ce nom avec Al-Mouhyî, car la vie et la mort ne dépendent que de Lui.',
    meaningEn:
      'He causes each being to die at the time that He has set. This name is mentioned with Al-Mouhyî, for life and death depend on Him alone.',
    meaningAr:
      'الذي يتوفّى كل حيّ عند أجله الذي قدّره له. ويُذكر مقرونًا بالمحيي، لأن الحياة والموت بيده وحده.',
  },
  62: {
    meaningFr:
      'Sa vie est parfaite, sans commencement ni fin. Il ne la tient de personne, et ni le sommeil ni la mort ne L’atteignent.',
    meaningEn:
      'His life is perfect, without beginning or end. He owes it to no one, and neither sleep nor death touches Him.',
    meaningAr:
      'ذو الحياة الكاملة التي لا بداية لها ولا نهاية. لم يستمدّها من غيره، ولا يعتريه نوم ولا موت.',
  },
  63: {
    meaningFr:
      'Il subsiste par Lui-même et fait subsister tout le reste. Sans Lui, rien ne durerait un seul instant.',
    meaningEn:
      'He is self-subsisting and sustains everything else. Without Him, nothing would last for a single moment.',
    meaningAr: 'القائم بنفسه، المقيم لكل ما سواه. لا بقاء لشيء لحظة واحدة إلا به.',
  },
  64: {
    meaningFr:
      'Rien ne Lui manque et rien de ce qu’Il veut ne Lui échappe. Le nom vient d’une racine qui signifie à la fois « trouver » et « être dans l’aisance ».',
    meaningEn:
      'He lacks nothing, and nothing that He wills eludes Him. The name comes from a root that means both “to find” and “to have ample means”.',
    meaningAr:
      'الغنيّ الذي لا يعوزه شيء، ولا يفوته ما أراد. والاسم من أصل يدلّ على إدراك المطلوب وعلى السعة والغنى.',
  },
  65: {
    meaningFr:
      'La noblesse et la largesse Lui appartiennent. Ce nom affirme Sa gloire, dont Al-Majîd, de même racine, souligne l’ampleur.',
    meaningEn:
      'Nobility and liberality belong to Him. This name affirms His glory, while Al-Majîd, from the same root, stresses its extent.',
    meaningAr:
      'ذو الشرف التامّ والجود الواسع. يدلّ على ثبوت المجد له، ويدلّ المجيد على بلوغ الغاية فيه.',
  },
  66: {
    meaningFr:
      'Il est le seul Dieu, sans second ni associé. Lui seul crée et gouverne, et Lui seul doit être adoré.',
    meaningEn:
      'He is the only God, with no second and no partner. He alone creates and governs, and He alone is to be worshipped.',
    meaningAr: 'الإله الذي لا ثاني له ولا شريك. انفرد بالخلق والتدبير، فلا يُعبد سواه.',
  },
  67: {
    meaningFr:
      'Il est absolument un, et rien ne Lui est comparable. Al-Wâhid exclut tout associé ; Al-Ahad exclut tout semblable et toute division.',
    meaningEn:
      'He is absolutely one, and nothing is comparable to Him. Al-Wâhid rules out any partner; Al-Ahad rules out any likeness and any division.',
    meaningAr:
      'المتفرّد في ذاته وصفاته فلا يماثله شيء. فالواحد ينفي الشريك، والأحد ينفي النظير والانقسام.',
  },
  68: {
    meaningFr:
      'Il est le Maître parfait vers qui toutes les créatures se tournent dans leurs besoins. Lui-même n’a besoin de rien.',
    meaningEn:
      'He is the perfect Master to whom all creatures turn in their needs. He Himself needs nothing.',
    meaningAr: 'السيد الكامل في سؤدده، الذي تقصده الخلائق في حوائجها. وهو لا يحتاج إلى شيء.',
  },
  69: {
    meaningFr:
      'Il fait ce qu’Il veut, comme Il le veut, et rien ne Lui est impossible. Créer, faire mourir et ressusciter sont en Son pouvoir.',
    meaningEn:
      'He does what He wills, as He wills, and nothing is beyond Him. Creating, causing death and resurrecting are within His power.',
    meaningAr: 'الذي يفعل ما يشاء كما يشاء، ولا يعجزه شيء. بقدرته يخلق ويميت ويبعث.',
  },
  70: {
    meaningFr:
      'Son pouvoir s’exerce pleinement sur toute chose, sans aide ni obstacle. De même racine qu’Al-Qâdir, ce nom en renforce le sens.',
    meaningEn:
      'His power is fully exercised over all things, without help or hindrance. This name shares its root with Al-Qâdir and intensifies its meaning.',
    meaningAr:
      'التامّ القدرة، الذي ينفذ أمره بلا معين ولا مانع. وهو أبلغ من القادر، وكلاهما من القدرة.',
  },
  71: {
    meaningFr:
      'Il fait passer en premier qui Il veut et ce qu’Il veut, dans le temps comme dans le rang. On mentionne ce nom avec Al-Mou’akhkhir.',
    meaningEn:
      'He brings forward whom and what He wills, in time as in rank. This name is mentioned with Al-Mou’akhkhir, the Delayer.',
    meaningAr: 'الذي يجعل السبق لمن يشاء ولما يشاء، في الزمان وفي المنزلة. ويُذكر مقرونًا بالمؤخّر.',
  },
  72: {
    meaningFr:
      'Il retarde ou place en arrière ce qu’Il veut, selon Sa sagesse. Avec Al-Mouqaddim, ce nom rappelle que chaque chose a son heure et sa place.',
    meaningEn:
      'He delays or holds back what He wills, according to His wisdom. With Al-Mouqaddim, this name is a reminder that everything has its time and its place.',
    meaningAr: 'الذي يؤجّل ما يشاء ويؤخّر من يشاء بحكمته. ويدلّ مع المقدّم على أن لكل شيء وقته وموضعه.',
  },
  73: {
    meaningFr:
      'Son existence n’a pas de commencement : rien ne Le précède, et tout vient de Lui. On mentionne ce nom avec Al-Âkhir, le Dernier.',
    meaningEn:
      'His existence has no beginning: nothing precedes Him, and everything comes from Him. This name is mentioned with Al-Âkhir, the Last.',
    meaningAr: 'الذي لا بداية لوجوده، فلم يسبقه شيء، وكل ما سواه مخلوق له. ويُذكر مقرونًا بالآخِر.',
  },
  74: {
    meaningFr:
      'Son existence n’a pas de fin : rien ne vient après Lui, et tout aboutit à Lui. On mentionne ce nom avec Al-Awwal, le Premier.',
    meaningEn:
      'His existence has no end: nothing comes after Him, and everything returns to Him. This name is mentioned with Al-Awwal, the First.',
    meaningAr: 'الذي لا نهاية لوجوده، فلا شيء بعده، وإليه مصير كل شيء. ويُذكر مقرونًا بالأول.',
  },
  75: {
    meaningFr:
      'Rien n’est au-dessus de Lui, et Ses signes rendent Son existence évidente. On mentionne ce nom avec Al-Bâtin, le Caché.',
    meaningEn:
      'Nothing is above Him, and His signs make His existence evident. This name is mentioned with Al-Bâtin, the Hidden.',
    meaningAr: 'الذي لا شيء فوقه، وقد دلّت على وجوده آياته في خلقه. ويُذكر مقرونًا بالباطن.',
  },
  76: {
    meaningFr:
      'Les regards ne L’atteignent pas ici-bas, mais rien n’est plus proche que Lui, qui connaît tous les secrets. On mentionne ce nom avec Az-Zâhir, l’Apparent.',
    meaningEn:
      'Eyes do not perceive Him in this life, yet nothing is nearer than He, who knows every secret. This name is mentioned with Az-Zâhir, the Manifest.',
    meaningAr:
      'المحتجب عن الأبصار في الدنيا، ولا شيء أقرب منه، فهو العالم بالسرائر. ويُذكر مقرونًا بالظاهر.',
  },
  77: {
    meaningFr:
      'Il a la charge de toute chose et en conduit le cours. Ce nom dit Son autorité sur toute la création, là où Al-Waliyy dit Son soutien aux croyants.',
    meaningEn:
      'He is in charge of all things and directs their course. This name expresses His authority over all creation, where Al-Waliyy expresses His support for the believers.',
    meaningAr:
      'المالك للأشياء، المتولّي لتدبيرها. يدلّ على سلطانه على الخلق كلهم، ويدلّ الوليّ على نصرته للمؤمنين.',
  },
  78: {
    meaningFr:
      'Il transcende les limites des créatures et tout ce qu’on Lui attribue à tort. De même racine qu’Al-‘Aliyy, ce nom insiste sur Sa transcendance.',
    meaningEn:
      'He transcends the limits of creatures and all that is wrongly ascribed to Him. This name shares its root with Al-‘Aliyy and stresses His transcendence.',
    meaningAr:
      'الذي علا على كل شيء، وتنزّه عن نقائص المخلوقين وعن كل ما يُنسب إليه باطلًا. وهو بمعنى العليّ مع زيادة في التنزيه.',
  },
  79: {
    meaningFr:
      'Sa bonté comble Ses créatures de bienfaits visibles et cachés. Il est fidèle à Ses promesses et multiplie la récompense du bien.',
    meaningEn:
      'His goodness showers His creatures with favours, seen and unseen. He is true to His promises and multiplies the reward for good.',
    meaningAr: 'المحسن الذي غمر خلقه بنعمه الظاهرة والخفية. يصدق وعده، ويضاعف ثواب المحسنين.',
  },
  80: {
    meaningFr:
      'Il inspire le repentir à Son serviteur, puis l’accepte de lui. Il l’accueille de nouveau à chaque retour sincère.',
    meaningEn:
      'He moves His servant to repent, then accepts that repentance. He welcomes every sincere return.',
    meaningAr: 'الذي يوفّق عبده للتوبة ثم يقبلها منه. وكلما صدق العبد في رجوعه عاد عليه بالقبول.',
  },
  81: {
    meaningFr:
      'Il châtie ceux qui persistent dans l’injustice, après les avoir avertis et leur avoir laissé un délai. Son châtiment est justice ; on mentionne ce nom avec Al-‘Afouww.',
    meaningEn:
      'He punishes those who persist in wrongdoing, after warning them and granting them respite. His punishment is justice; this name is mentioned with Al-‘Afouww, the Pardoner.',
    meaningAr:
      'الذي يعاقب المصرّين على الظلم بعد الإنذار والإمهال. وعقابه عدل، ويُذكر مقرونًا بالعفوّ.',
  },
  82: {
    meaningFr:
      'Il efface les fautes et renonce à les punir. Al-Ghafoûr indique qu’Il les couvre ; Al-‘Afouww, qu’Il n’en laisse aucune trace.',
    meaningEn:
      'He erases sins and forgoes their punishment. Al-Ghafoûr indicates that He covers them; Al-‘Afouww, that He leaves no trace of them.',
    meaningAr: 'الذي يمحو السيئات ويترك المؤاخذة بها. فالمغفرة ستر للذنب، والعفو محو لأثره.',
  },
  83: {
    meaningFr:
      'Sa compassion est la forme la plus tendre de la miséricorde. Il allège les peines et n’impose à personne une charge au-dessus de ses forces.',
    meaningEn:
      'His compassion is the most tender form of mercy. He eases hardship and burdens no one beyond what they can bear.',
    meaningAr: 'ذو الرأفة، وهي أبلغ الرحمة وأرقّها. يخفّف عن عباده، ولا يحمّلهم فوق طاقتهم.',
  },
  84: {
    meaningFr:
      'Toute royauté Lui appartient : Il accorde le pouvoir et le reprend comme Il veut. Al-Malik indique qu’Il règne ; ce nom, qu’Il possède le règne lui-même.',
    meaningEn:
      'All sovereignty belongs to Him: He grants power and takes it back as He wills. Al-Malik indicates that He reigns; this name, that He owns sovereignty itself.',
    meaningAr:
      'الذي له المُلك كله، يعطيه من يريد ويسلبه ممّن يريد. فالمَلِك يدلّ على نفاذ أمره، ومالك المُلك على أن المُلك نفسه له.',
  },
  85: {
    meaningFr:
      'Il réunit la majesté, qui inspire la révérence, et la générosité, qui inspire l’amour. Il est digne d’être honoré, et Il honore Ses serviteurs.',
    meaningEn:
      'He unites majesty, which inspires awe, and generosity, which inspires love. He is worthy of being honoured, and He honours His servants.',
    meaningAr:
      'الجامع بين العظمة التي توجب الهيبة والجود الذي يوجب المحبة. هو أهل لأن يُجَلّ ويُكرَم، وهو الذي يكرم عباده.',
  },
  86: {
    meaningFr:
      'Il donne à chacun sa juste part et rend son droit à l’opprimé. Al-‘Adl indique qu’Il est juste ; Al-Mouqsit, qu’Il établit l’équité entre Ses créatures.',
    meaningEn:
      'He gives each their fair share and restores the rights of the oppressed. Al-‘Adl indicates that He is just; Al-Mouqsit, that He establishes equity among His creatures.',
    meaningAr:
      'الذي يعطي كل ذي حقّ حقّه، وينصف المظلوم من ظالمه. فالعدل يدلّ على تنزّهه عن الظلم، والمقسط على إقامته الإنصاف بين خلقه.',
  },
  87: {
    meaningFr:
      'Il rassemblera tous les êtres humains, des premiers aux derniers, au Jour du Jugement. Il réunit aussi ce qui est dispersé et rapproche les cœurs.',
    meaningEn:
      'He will gather all people, from the first to the last, on the Day of Judgement. He also joins what is scattered and brings hearts together.',
    meaningAr: 'الذي يحشر الأولين والآخرين ليوم الحساب. وهو الذي يضمّ المتفرّق ويؤلّف بين القلوب.',
  },
  88: {
    meaningFr:
      'Il n’a besoin de rien ni de personne, alors que tous ont besoin de Lui. L’obéissance ne Lui ajoute rien et la désobéissance ne Lui retire rien.',
    meaningEn:
      'He needs nothing and no one, while all are in need of Him. Obedience adds nothing to Him and disobedience takes nothing from Him.',
    meaningAr: 'الذي لا يحتاج إلى شيء، والخلق كلهم مفتقرون إليه. لا تنفعه طاعة ولا تضرّه معصية.',
  },
  89: {
    meaningFr:
      'Il met à l’abri du besoin qui Il veut, par les biens ou par le contentement du cœur. Al-Ghaniyy indique qu’Il est riche ; Al-Moughnî, qu’Il rend riche.',
    meaningEn:
      'He frees from need whom He wills, through wealth or through contentment of heart. Al-Ghaniyy indicates that He is rich; Al-Moughnî, that He makes others rich.',
    meaningAr:
      'الذي يكفي من يشاء من عباده بالمال أو بقناعة القلب. فهو الغنيّ في ذاته، المغني لغيره.',
  },
  90: {
    meaningFr:
      'Il retient ce qu’Il veut, par sagesse et jamais par avarice, et écarte le mal de ceux qu’Il protège. On mentionne ce nom avec Al-Mou‘tî, Celui qui donne.',
    meaningEn:
      'He withholds what He wills, out of wisdom and never out of miserliness, and keeps harm from those He protects. This name is mentioned with Al-Mou‘tî, the Giver.',
    meaningAr: 'الذي يمسك ما يشاء حكمةً لا بخلًا، ويدفع السوء عمّن يحفظه. ويُذكر مقرونًا بالمعطي.',
  },
  91: {
    meaningFr:
      'Aucune adversité ne survient sans Son décret, toujours sage et juste, et Lui seul peut l’écarter. Ce nom ne se mentionne pas seul, mais avec An-Nâfi‘.',
    meaningEn:
      'No adversity occurs without His decree, which is always wise and just, and He alone can remove it. This name is not mentioned alone, but with An-Nâfi‘.',
    meaningAr:
      'الذي لا يقع ضرّ إلا بتقديره، حكمةً منه وعدلًا، ولا يكشفه سواه. ولا يُذكر إلا مقرونًا بالنافع.',
  },
  92: {
    meaningFr:
      'Tout bien vient de Lui, et aucun moyen n’est utile sans Sa permission. Avec Ad-Dârr, ce nom rappelle que Lui seul est maître du profit et du dommage.',
    meaningEn:
      'All good comes from Him, and nothing brings benefit without His permission. With Ad-Dârr, this name is a reminder that He alone controls benefit and harm.',
    meaningAr:
      'الذي منه كل خير، ولا ينفع سبب إلا بإذنه. ويدلّ مع الضارّ على أن النفع والضرّ بيده وحده.',
  },
  93: {
    meaningFr:
      'Il éclaire les cieux et la terre et guide leurs habitants. Il est la Lumière, sans ressembler à aucune lumière créée, et Il illumine les cœurs par la foi.',
    meaningEn:
      'He illuminates the heavens and the earth and guides those who dwell in them. He is the Light, unlike any created light, and He lights hearts with faith.',
    meaningAr:
      'هو النور الذي لا يشبهه نور مخلوق. بنوره استنارت السماوات والأرض واهتدى أهلهما، وهو الذي ينير القلوب بالإيمان.',
  },
  94: {
    meaningFr:
      'Il montre la voie droite et y conduit les cœurs. Il guide aussi chaque créature vers ce dont elle a besoin pour vivre.',
    meaningEn:
      'He shows the straight path and leads hearts to it. He also guides each creature to what it needs in order to live.',
    meaningAr: 'الذي يبيّن طريق الحق ويوفّق القلوب إليه. ويدلّ كل مخلوق على ما تقوم به حياته.',
  },
  95: {
    meaningFr:
      'Il a créé les cieux et la terre sans modèle préalable. Le nom signifie aussi qu’Il est Lui-même sans pareil.',
    meaningEn:
      'He created the heavens and the earth with no prior model. The name also means that He Himself is without peer.',
    meaningAr: 'الذي أنشأ السماوات والأرض على غير مثال سابق. ومن معانيه أيضًا أنه لا مثيل له.',
  },
  96: {
    meaningFr:
      'Il demeure à jamais, alors que tout ici-bas passe. Le temps ne L’altère pas et Son existence ne peut cesser.',
    meaningEn:
      'He remains for ever, while everything in this world passes away. Time does not alter Him and His existence cannot cease.',
    meaningAr: 'الدائم الوجود، وكل ما في الدنيا إلى زوال. لا يغيّره الزمان ولا يلحقه فناء.',
  },
  97: {
    meaningFr:
      'Quand les créatures disparaissent, tout ce qu’elles possédaient Lui revient. Il n’a jamais cessé d’en être le véritable propriétaire.',
    meaningEn:
      'When creatures pass away, all that they owned returns to Him. He has never ceased to be its true owner.',
    meaningAr: 'الذي ترجع إليه الأملاك بعد فناء أصحابها. وهو مالكها الحقيقي من قبل ومن بعد.',
  },
  98: {
    meaningFr:
      'Il mène toute chose à son but, sans erreur et sans avoir besoin d’aucun conseil. Al-Hâdî indique qu’Il montre la voie ; Ar-Rachîd, que Sa direction est toujours sûre.',
    meaningEn:
      'He leads everything to its goal, without error and without an adviser. Al-Hâdî indicates that He shows the way; Ar-Rachîd, that His direction is always right.',
    meaningAr:
      'الذي يسوق الأمور إلى غاياتها بلا خطأ ولا مشير. فالهادي يدلّ على بيان الطريق، والرشيد على سداد التدبير والإرشاد.',
  },
  99: {
    meaningFr:
      'Il ne précipite rien et accorde aux pécheurs un délai jusqu’au terme fixé. As-Saboûr indique qu’Il diffère le châtiment ; Al-Halîm y ajoute l’indulgence.',
    meaningEn:
      'He hastens nothing and grants sinners respite until the appointed term. As-Saboûr indicates that He defers punishment; Al-Halîm adds leniency.',
    meaningAr:
      'الذي لا يعجّل شيئًا قبل أوانه، ويمهل العصاة إلى أجل معلوم. فالصبور يدلّ على الإمهال، والحليم يزيد عليه معنى الصفح.',
  },
};
