# Paradigms that no ending table generates, by headword.
# A slash separates spellings, the primary one first. A hyphen precedes the ending.

ο:
  m.singular: { nominative: ο, genitive: του, accusative: τον }
  m.plural: { nominative: οι, genitive: των, accusative: τους }
  f.singular: { nominative: η, genitive: της, accusative: την/τη }
  f.plural: { nominative: οι, genitive: των, accusative: τις }
  n.singular: { nominative: το, genitive: του, accusative: το }
  n.plural: { nominative: τα, genitive: των, accusative: τα }

# The preposition σε fused with the definite article.
στον:
  accusative.singular: { m: στον, f: στην/στη, n: στο }
  accusative.plural: { m: στους, f: στις, n: στα }

ένας:
  m.singular: { nominative: έν-ας, genitive: εν-ός, accusative: έν-αν/έν-α }
  f.singular: { nominative: μι-α/μί-α, genitive: μι-ας/μί-ας, accusative: μι-α/μί-α/μι-αν/μί-αν }
  n.singular: { nominative: έν-α, genitive: εν-ός, accusative: έν-α }

εγώ:
  first.singular: { nominative: εγώ, genitive: εμένα, accusative: εμένα/μένα }
  first.plural: { nominative: εμείς, genitive: εμάς, accusative: εμάς }
  first.weak.singular: { genitive: μου, accusative: με }
  first.weak.plural: { genitive: μας, accusative: μας }

εσύ:
  second.singular: { nominative: εσύ, genitive: εσένα, accusative: εσένα/σένα, vocative: εσύ }
  second.plural: { nominative: εσείς, genitive: εσάς, accusative: εσάς, vocative: εσείς }
  second.weak.singular: { genitive: σου, accusative: σε }
  second.weak.plural: { genitive: σας, accusative: σας }

αυτός:
  m.singular: { nominative: αυτ-ός, genitive: αυτ-ού, accusative: αυτ-όν/αυτ-ό }
  m.plural: { nominative: αυτ-οί, genitive: αυτ-ών, accusative: αυτ-ούς }
  f.singular: { nominative: αυτ-ή, genitive: αυτ-ής, accusative: αυτ-ήν/αυτ-ή }
  f.plural: { nominative: αυτ-ές, genitive: αυτ-ών, accusative: αυτ-ές }
  n.singular: { nominative: αυτ-ό, genitive: αυτ-ού, accusative: αυτ-ό }
  n.plural: { nominative: αυτ-ά, genitive: αυτ-ών, accusative: αυτ-ά }
  m.weak.singular: { nominative: τος, genitive: του, accusative: τον }
  m.weak.plural: { nominative: τοι, genitive: τους, accusative: τους }
  f.weak.singular: { nominative: τη, genitive: της, accusative: την/τη }
  f.weak.plural: { nominative: τες, genitive: τους, accusative: τις/τες }
  n.weak.singular: { nominative: το, genitive: του, accusative: το }
  n.weak.plural: { nominative: τα, genitive: τους, accusative: τα }

κανένας:
  m.singular: { nominative: καν-ένας/καν-είς, genitive: καν-ενός, accusative: καν-έναν/καν-ένα }
  f.singular:
    { nominative: καμ-ία/καμ-ιά, genitive: καμ-ίας/καμ-ιάς, accusative: καμ-ία/καμ-ιά/καμ-ιάν }
  n.singular: { nominative: καν-ένα, genitive: καν-ενός, accusative: καν-ένα }

καθένας:
  m.singular: { nominative: καθ-ένας/καθ-είς, genitive: καθ-ενός, accusative: καθ-έναν/καθ-ένα }
  f.singular:
    { nominative: καθ-εμία/καθ-εμιά, genitive: καθ-εμίας/καθ-εμιάς, accusative: καθ-εμία/καθ-εμιά }
  n.singular: { nominative: καθ-ένα, genitive: καθ-ενός, accusative: καθ-ένα }

# The first component declines.
οποιοσδήποτε:
  m.singular:
    { nominative: οποιοσδήποτε, genitive: οποιουδήποτε, accusative: οποιονδήποτε/οποιοδήποτε }
  m.plural: { nominative: οποιοιδήποτε, genitive: οποιωνδήποτε, accusative: οποιουσδήποτε }
  f.singular:
    { nominative: οποιαδήποτε, genitive: οποιασδήποτε, accusative: οποιαδήποτε/οποιανδήποτε }
  f.plural: { nominative: οποιεσδήποτε, genitive: οποιωνδήποτε, accusative: οποιεσδήποτε }
  n.singular: { nominative: οποιοδήποτε, genitive: οποιουδήποτε, accusative: οποιοδήποτε }
  n.plural: { nominative: οποιαδήποτε, genitive: οποιωνδήποτε, accusative: οποιαδήποτε }

εαυτός:
  m.singular: { nominative: εαυτ-ός, genitive: εαυτ-ού, accusative: εαυτ-ό }
  m.plural: { nominative: εαυτ-οί, genitive: εαυτ-ών, accusative: εαυτ-ούς }

πολύς:
  m.singular: { nominative: πολ-ύς, genitive: πολλ-ού/πολ-ύ, accusative: πολ-ύ }
  m.plural: { nominative: πολλ-οί, genitive: πολλ-ών, accusative: πολλ-ούς }
  f.singular: { nominative: πολλ-ή, genitive: πολλ-ής, accusative: πολλ-ή }
  f.plural: { nominative: πολλ-ές, genitive: πολλ-ών, accusative: πολλ-ές }
  n.singular: { nominative: πολ-ύ, genitive: πολλ-ού/πολ-ύ, accusative: πολ-ύ }
  n.plural: { nominative: πολλ-ά, genitive: πολλ-ών, accusative: πολλ-ά }

μέγας:
  m.singular: { nominative: μέγ-ας, genitive: μεγάλ-ου, accusative: μέγ-α/μέγ-αν, vocative: μέγ-α }
  m.plural: { nominative: μεγάλ-οι, genitive: μεγάλ-ων, accusative: μεγάλ-ους, vocative: μεγάλ-οι }
  f.singular: { nominative: μεγάλ-η, genitive: μεγάλ-ης, accusative: μεγάλ-η, vocative: μεγάλ-η }
  f.plural: { nominative: μεγάλ-ες, genitive: μεγάλ-ων, accusative: μεγάλ-ες, vocative: μεγάλ-ες }
  n.singular: { nominative: μέγ-α, genitive: μεγάλ-ου, accusative: μέγ-α, vocative: μέγ-α }
  n.plural: { nominative: μεγάλ-α, genitive: μεγάλ-ων, accusative: μεγάλ-α, vocative: μεγάλ-α }

τρεις:
  m.plural: { nominative: τρ-εις, genitive: τρ-ιών, accusative: τρ-εις }
  f.plural: { nominative: τρ-εις, genitive: τρ-ιών, accusative: τρ-εις }
  n.plural: { nominative: τρ-ία, genitive: τρ-ιών, accusative: τρ-ία }

τέσσερις:
  m.plural:
    { nominative: τέσσερ-ις/τέσσερ-εις, genitive: τεσσάρ-ων, accusative: τέσσερ-ις/τέσσερ-εις }
  f.plural:
    { nominative: τέσσερ-ις/τέσσερ-εις, genitive: τεσσάρ-ων, accusative: τέσσερ-ις/τέσσερ-εις }
  n.plural: { nominative: τέσσερ-α, genitive: τεσσάρ-ων, accusative: τέσσερ-α }

δεκατρείς:
  m.plural: { nominative: δεκατρ-είς, genitive: δεκατρ-ιών, accusative: δεκατρ-είς }
  f.plural: { nominative: δεκατρ-είς, genitive: δεκατρ-ιών, accusative: δεκατρ-είς }
  n.plural: { nominative: δεκατρ-ία, genitive: δεκατρ-ιών, accusative: δεκατρ-ία }

δεκατέσσερις:
  m.plural: { nominative: δεκατέσσερ-ις, genitive: δεκατεσσάρ-ων, accusative: δεκατέσσερ-ις }
  f.plural: { nominative: δεκατέσσερ-ις, genitive: δεκατεσσάρ-ων, accusative: δεκατέσσερ-ις }
  n.plural: { nominative: δεκατέσσερ-α, genitive: δεκατεσσάρ-ων, accusative: δεκατέσσερ-α }

ενάμισης:
  m.singular: { nominative: ενάμισ-ης, genitive: ενάμισ-η, accusative: ενάμισ-η }
  f.singular: { nominative: μιάμισ-η, genitive: μιάμισ-ης, accusative: μιάμισ-η }
  n.singular: { nominative: ενάμισ-ι, genitive: ενάμισ-ι, accusative: ενάμισ-ι }

# The other cases come from πρωινό.
πρωί:
  singular: { nominative: πρωί, genitive: πρωιν-ού, accusative: πρωί, vocative: πρωί }
  plural: { nominative: πρωιν-ά, genitive: πρωιν-ών, accusative: πρωιν-ά, vocative: πρωιν-ά }

μυς:
  singular: { nominative: μυ-ς, genitive: μυ-ός, accusative: μυ, vocative: μυ }
  plural: { nominative: μύ-ες, genitive: μυ-ών, accusative: μυ-ς/μύ-ες, vocative: μύ-ες }

ισχύς:
  singular: { nominative: ισχύ-ς, genitive: ισχύ-ος, accusative: ισχύ, vocative: ισχύ }
  plural: { nominative: ισχύ-ες, genitive: ισχύ-ων, accusative: ισχύ-ς/ισχύ-ες, vocative: ισχύ-ες }

δεσποινίς:
  singular:
    {
      nominative: δεσποιν-ίς/δεσποιν-ίδα,
      genitive: δεσποιν-ίδος/δεσποιν-ίδας,
      accusative: δεσποιν-ίδα,
      vocative: δεσποιν-ίς,
    }
  plural:
    {
      nominative: δεσποιν-ίδες,
      genitive: δεσποιν-ίδων,
      accusative: δεσποιν-ίδες,
      vocative: δεσποιν-ίδες,
    }

πυρ:
  singular: { nominative: πυρ, genitive: πυρ-ός, accusative: πυρ, vocative: πυρ }
  plural: { nominative: πυρ-ά, genitive: πυρ-ών, accusative: πυρ-ά, vocative: πυρ-ά }

ύδωρ:
  singular: { nominative: ύδ-ωρ, genitive: ύδ-ατος, accusative: ύδ-ωρ, vocative: ύδ-ωρ }
  plural: { nominative: ύδ-ατα, genitive: υδ-άτων, accusative: ύδ-ατα, vocative: ύδ-ατα }

ήπαρ:
  singular: { nominative: ήπ-αρ, genitive: ήπ-ατος, accusative: ήπ-αρ, vocative: ήπ-αρ }
  plural: { nominative: ήπ-ατα, genitive: ηπ-άτων, accusative: ήπ-ατα, vocative: ήπ-ατα }

νους:
  singular: { nominative: ν-ους, genitive: ν-ου, accusative: ν-ου, vocative: ν-ου }

ήμισυ:
  singular: { nominative: ήμισ-υ, genitive: ημίσ-εος, accusative: ήμισ-υ, vocative: ήμισ-υ }

δάκρυ:
  singular: { nominative: δάκρυ, genitive: δακρύ-ου, accusative: δάκρυ, vocative: δάκρυ }
  plural: { nominative: δάκρυ-α, genitive: δακρύ-ων, accusative: δάκρυ-α, vocative: δάκρυ-α }

δόρυ:
  singular: { nominative: δόρ-υ, genitive: δόρ-ατος, accusative: δόρ-υ, vocative: δόρ-υ }
  plural: { nominative: δόρ-ατα, genitive: δορ-άτων, accusative: δόρ-ατα, vocative: δόρ-ατα }

όρχις:
  singular: { nominative: όρχ-ις, genitive: όρχ-εως, accusative: όρχ-ι, vocative: όρχ-ι }
  plural: { nominative: όρχ-εις, genitive: όρχ-εων, accusative: όρχ-εις, vocative: όρχ-εις }

ύβρις:
  singular:
    {
      nominative: ύβρ-ις/ύβρ-η,
      genitive: ύβρ-εως/ύβρ-ης,
      accusative: ύβρ-η/ύβρ-ιν,
      vocative: ύβρ-ις,
    }
  plural: { nominative: ύβρ-εις, genitive: ύβρ-εων, accusative: ύβρ-εις, vocative: ύβρ-εις }

είμαι:
  present.indicative.active.singular: { first: εί-μαι, second: εί-σαι, third: εί-ναι }
  present.indicative.active.plural: { first: εί-μαστε, second: εί-στε/εί-σαστε, third: εί-ναι }
  imperfect.indicative.active.singular:
    { first: ή-μουν/ή-μουνα, second: ή-σουν/ή-σουνα, third: ή-ταν/ή-τανε }
  imperfect.indicative.active.plural:
    { first: ή-μασταν/ή-μαστε, second: ή-σασταν/ή-σαστε, third: ή-ταν/ή-τανε/ή-σαν }
  participle.active: { present: όντας }
