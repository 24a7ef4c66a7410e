# The facts of English that the inflection libraries lack or get wrong. American spelling.

# base: [third person, past, past participle, present participle]
verbs:
  be: [is, was, been, being]
  bear: [bears, bore, borne, bearing]
  befall: [befalls, befell, befallen, befalling]
  beget: [begets, begot, begotten, begetting]
  behold: [beholds, beheld, beheld, beholding]
  benefit: [benefits, benefited, benefited, benefiting]
  beset: [besets, beset, beset, besetting]
  bestride: [bestrides, bestrode, bestridden, bestriding]
  bet: [bets, bet, bet, betting]
  bid: [bids, bade, bidden, bidding]
  bivouac: [bivouacs, bivouacked, bivouacked, bivouacking]
  breastfeed: [breastfeeds, breastfed, breastfed, breastfeeding]
  foreknow: [foreknows, foreknew, foreknown, foreknowing]
  forgo: [forgoes, forwent, forgone, forgoing]
  forswear: [forswears, forswore, forsworn, forswearing]
  frolic: [frolics, frolicked, frolicked, frolicking]
  have: [has, had, had, having]
  mimic: [mimics, mimicked, mimicked, mimicking]
  panic: [panics, panicked, panicked, panicking]
  relay: [relays, relayed, relayed, relaying]
  rend: [rends, rent, rent, rending]
  shine: [shines, shone, shone, shining]
  singe: [singes, singed, singed, singeing]
  slit: [slits, slit, slit, slitting]
  smite: [smites, smote, smitten, smiting]
  spit: [spits, spat, spat, spitting]
  stink: [stinks, stank, stunk, stinking]
  strike: [strikes, struck, struck, striking]
  sweat: [sweats, sweated, sweated, sweating]
  traffic: [traffics, trafficked, trafficked, trafficking]
  wet: [wets, wet, wet, wetting]

# Verbs of several syllables that double their last consonant: admitted, admitting.
doublingVerbs:
  [
    abet,
    abhor,
    acquit,
    admit,
    allot,
    annul,
    begin,
    combat,
    commit,
    compel,
    concur,
    confer,
    control,
    debar,
    defer,
    deter,
    dispel,
    eavesdrop,
    embed,
    emit,
    entrap,
    equip,
    excel,
    expel,
    extol,
    forbid,
    forget,
    format,
    impel,
    incur,
    infer,
    kidnap,
    occur,
    offset,
    omit,
    outbid,
    outrun,
    outstrip,
    outwit,
    overlap,
    overrun,
    overstep,
    overtop,
    patrol,
    permit,
    prefer,
    program,
    propel,
    rebel,
    rebut,
    recur,
    refer,
    regret,
    remit,
    repel,
    reset,
    submit,
    transfer,
    transmit,
    unplug,
    unwrap,
    upset,
  ]

# Glosses that have no full conjugation, and the phrase that is conjugated instead.
verbParaphrases:
  be able: be able to
  can: be able to
  must: have to
  open and close: keep opening and closing
  ought: be obliged to

# Verbs without a progressive, for the senses in otherGlosses, which have no usage flags.
stativeVerbs:
  [
    believe,
    belong,
    consist,
    depend,
    deserve,
    exist,
    fear,
    know,
    lack,
    need,
    own,
    possess,
    remember,
    resemble,
    seem,
    trust,
    understand,
    want,
  ]

# singular: plural
plurals:
  abdomen: abdomens
  acropolis: acropolises
  aegis: aegises
  agenda: agendas
  aid: aids
  archdiocese: archdioceses
  café: cafés
  canvas: canvases
  cargo: cargoes
  cliché: clichés
  diocese: dioceses
  epoch: epochs
  eunuch: eunuchs
  fiancé: fiancés
  gulf: gulfs
  hipparch: hipparchs
  larva: larvae
  metropolis: metropolises
  monarch: monarchs
  mosquito: mosquitoes
  nebula: nebulae
  oligarch: oligarchs
  omen: omens
  pancreas: pancreases
  papyrus: papyri
  patriarch: patriarchs
  penis: penises
  plethron: plethra
  polemarch: polemarchs
  rain: rains
  résumé: résumés
  rhinoceros: rhinoceroses
  specimen: specimens
  spectrum: spectra
  staff: staffs
  stigma: stigmas
  stomach: stomachs
  thyrsus: thyrsi
  trierarch: trierarchs
  veto: vetoes
  virus: viruses
  waltz: waltzes

# positive: [comparative, superlative]
degrees:
  bad: [worse, worst]
  economic: [more economical, most economical]
  far: [farther, farthest]
  good: [better, best]
  known: [better known, best known]
  little: [less, least]
  main: [more important, most important]
  many: [more, most]
  much: [more, most]
  nearby: [nearer, nearest]
  well-known: [better known, best known]

# Adjectives that take -er and -est. All others take "more" and "most".
suffixedAdjectives:
  [
    angry,
    bald,
    bare,
    big,
    black,
    blind,
    blond,
    bloody,
    blue,
    blunt,
    bold,
    brave,
    brief,
    bright,
    broad,
    bulky,
    busy,
    calm,
    cheap,
    clean,
    clear,
    clever,
    close,
    clumsy,
    coarse,
    cold,
    cool,
    crazy,
    cruel,
    curly,
    cute,
    damp,
    dark,
    deadly,
    deaf,
    dear,
    deep,
    dense,
    dim,
    dirty,
    dry,
    dull,
    early,
    earthy,
    easy,
    empty,
    faint,
    fair,
    fast,
    fat,
    feeble,
    few,
    fierce,
    filthy,
    fine,
    firm,
    fit,
    flat,
    fleshy,
    foul,
    free,
    fresh,
    friendly,
    full,
    funny,
    fussy,
    gentle,
    glad,
    gloomy,
    grand,
    grave,
    gray,
    great,
    greedy,
    green,
    hairy,
    happy,
    hard,
    harsh,
    hasty,
    haughty,
    healthy,
    heavy,
    high,
    holy,
    hot,
    humble,
    hungry,
    idle,
    juicy,
    keen,
    kind,
    large,
    late,
    lazy,
    lean,
    light,
    lively,
    lonely,
    long,
    loose,
    loud,
    lovely,
    low,
    lucky,
    mad,
    manly,
    mean,
    mighty,
    mild,
    muddy,
    narrow,
    nasty,
    naughty,
    near,
    neat,
    needy,
    new,
    nice,
    nimble,
    noble,
    noisy,
    old,
    pale,
    petty,
    plain,
    plump,
    poor,
    pretty,
    proud,
    pure,
    quick,
    quiet,
    rare,
    rash,
    red,
    rich,
    ripe,
    rough,
    round,
    rude,
    sad,
    safe,
    salty,
    scarce,
    sexy,
    shaggy,
    shallow,
    sharp,
    shiny,
    short,
    showy,
    shrewd,
    shrill,
    shy,
    sick,
    silly,
    simple,
    slack,
    slim,
    slow,
    small,
    smart,
    smooth,
    soft,
    sparse,
    steep,
    sticky,
    stiff,
    stout,
    straight,
    strange,
    strict,
    strong,
    sturdy,
    sunny,
    sure,
    sweet,
    swift,
    tall,
    tame,
    tasty,
    thick,
    thin,
    thirsty,
    tight,
    tiny,
    tough,
    'true',
    trusty,
    ugly,
    vain,
    warm,
    weak,
    wealthy,
    weighty,
    wet,
    white,
    wide,
    wild,
    wily,
    wise,
    witty,
    worthy,
    young,
  ]

# Adjectives that cannot precede their noun.
postpositiveAdjectives: [afraid, akin, alike, alive, alone, ashamed, asleep, awake, aware]

# The first of these words in a gloss ends its head: "piece of cloth", "worthy of praise".
prepositions:
  [
    about,
    above,
    across,
    after,
    against,
    among,
    apart,
    around,
    as,
    at,
    away,
    before,
    behind,
    below,
    beside,
    between,
    beyond,
    by,
    down,
    for,
    from,
    in,
    into,
    like,
    near,
    of,
    'off',
    'on',
    out,
    over,
    than,
    that,
    through,
    to,
    together,
    toward,
    under,
    up,
    upon,
    who,
    with,
    within,
    without,
  ]

numerals:
  [
    one,
    two,
    three,
    four,
    five,
    six,
    seven,
    eight,
    nine,
    ten,
    thirteen,
    fourteen,
    twenty,
    thirty,
    forty,
    fifty,
    sixty,
    hundred,
    thousand,
  ]

# Adjectives that are glossed like pronouns, with neither "the" nor "one".
determiners:
  [
    all,
    any,
    both,
    each,
    enough,
    fewer,
    half,
    his,
    his own,
    last year's,
    less,
    more,
    most,
    my,
    neither,
    none,
    one and a half,
    our,
    several,
    some,
    their,
    their own,
    this year's,
    tomorrow's,
    tonight's,
    yesterday's,
    your,
  ]

# Pronouns and determiners that change with number. gloss: [singular, plural]
pronounNumbers:
  I: [I, we]
  another: [another, others]
  as much as: [as much as, as many as]
  every: [every one, all]
  few: [little, few]
  he: [he, they]
  he himself: [he himself, they themselves]
  herself: [herself, themselves]
  himself: [himself, themselves]
  how many: [how much, how many]
  how much: [how much, how many]
  it: [it, they]
  it itself: [it itself, they themselves]
  itself: [itself, themselves]
  many: [much, many]
  much: [much, many]
  myself: [myself, ourselves]
  no one: [no one, none]
  self: [self, selves]
  she: [she, they]
  she herself: [she herself, they themselves]
  so much: [so much, so many]
  someone: [someone, some]
  something: [something, some things]
  such: [such a one, such ones]
  such a thing: [such a thing, such things]
  such as this: [such as this, such as these]
  that: [that, those]
  the very one who: [the very one who, the very ones who]
  the very thing that: [the very thing that, the very things that]
  this: [this, these]
  this here: [this here, these here]
  thousand: [a thousand, a thousand]
  very much: [very much, very many]
  yourself: [yourself, yourselves]
