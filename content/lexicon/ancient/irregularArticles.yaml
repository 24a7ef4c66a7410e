# Cells that the class of a word does not produce. A word without a class is spelled out in full.
# A list is in the order nominative, genitive, dative, accusative, vocative. A hyphen starts the
# ending, " / " separates variants, and (ν) is movable.

ὁ:
  m:
    singular: [ὁ, τ-οῦ, τ-ῷ, τ-όν]
    plural: [οἱ, τ-ῶν, τ-οῖς, τ-ούς]
  f:
    singular: [ἡ, τ-ῆς, τ-ῇ, τ-ήν]
    plural: [αἱ, τ-ῶν, τ-αῖς, τ-άς]
  n:
    singular: [τ-ό, τ-οῦ, τ-ῷ, τ-ό]
    plural: [τ-ά, τ-ῶν, τ-οῖς, τ-ά]
