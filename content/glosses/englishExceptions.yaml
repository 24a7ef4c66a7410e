# The facts of English that the inflection libraries lack or get wrong. American spelling.

# base: [third person, past, past participle, present participle]
verbs:
  bear: [bears, bore, borne, bearing]
  strike: [strikes, struck, struck, striking]
  travel: [travels, traveled, traveled, traveling]

# Glosses that have no full conjugation, and the phrase that is conjugated instead.
verbParaphrases:
  be able: be able to
  can: be able to
  must: have to
  ought: be obliged to

# Verbs without a progressive, for the senses in otherGlosses, which have no usage flags.
stativeVerbs:
  [
    believe,
    belong,
    consist,
    deserve,
    exist,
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
  person: people

# positive: [comparative, superlative]
degrees:
  bad: [worse, worst]
  far: [farther, farthest]
  good: [better, best]

# Short adjectives that nevertheless take "more" and "most".
periphrasticAdjectives: [just, like, real, right, wrong]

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
    around,
    at,
    before,
    behind,
    below,
    beside,
    between,
    beyond,
    by,
    for,
    from,
    in,
    into,
    like,
    near,
    of,
    off,
    on,
    over,
    than,
    that,
    through,
    to,
    toward,
    under,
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
    twenty,
    thirty,
    forty,
    fifty,
    sixty,
    hundred,
    thousand,
  ]

# Adjectives that are glossed like pronouns, with neither "the" nor "one".
quantifiers: [any, both, enough, none, several, some]

# Pronouns and quantifiers that change with number. gloss: [singular, plural]
pronounNumbers:
  all: [all, all]
  another: [another, others]
  each: [each, each]
  every: [every one, all]
  few: [little, few]
  how many: [how much, how many]
  how much: [how much, how many]
  as much as: [as much as, as many as]
  many: [much, many]
  much: [much, many]
  myself: [myself, ourselves]
  so much: [so much, so many]
  such: [such a one, such ones]
  that: [that, those]
  this: [this, these]
  yourself: [yourself, yourselves]
  I: [I, we]
  he: [he, they]
  she: [she, they]
  it: [it, they]
  himself: [himself, themselves]
  herself: [herself, themselves]
  itself: [itself, themselves]
  someone: [someone, some]
  something: [something, some things]
  no one: [no one, none]
