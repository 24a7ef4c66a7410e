%YAML 1.1
---
# The forms that the rules do not give, by base verb (a row of verbPrincipalParts.tsv) and tense
# system. Each cell replaces the regular one, in the verb and in its compounds.
#
# - `past` is the imperfect, the aorist indicative or the pluperfect.
# - A hyphen precedes the ending, and " / " separates variants, the primary one first.
# - An empty cell is not in use.
# - A form without an accent is recessive: εἰ-μι gives εἶμι and ἄπειμι. A form with an accent keeps
#   it, except that an oxytone recedes in compounds: λαβέ, but ἀπόλαβε.
# - The stem of a participle that is all ending (ὤν, εἵς) is its combining breathing mark.

εἰμί: # Smyth 768
  pres.act:
    indicative:
      singular: { first: εἰ-μί, second: εἰ, third: 'ἐσ-τί(ν) / ἐσ-τι(ν)' }
      plural: { first: ἐσ-μέν, second: ἐσ-τέ, third: εἰ-σί(ν) }
    past:
      singular: { first: 'ἦν / ἦ', second: ἦ-σθα, third: ἦν }
      plural: { first: ἦ-μεν, second: 'ἦ-τε / ἦσ-τε', third: ἦ-σαν }
    subjunctive:
      singular: { first: ὦ, second: ᾖς, third: ᾖ }
      plural: { first: ὦμεν, second: ἦτε, third: ὦσι(ν) }
    optative:
      singular: { first: εἴην, second: εἴης, third: εἴη }
      plural: { first: 'εἶμεν / εἴημεν', second: 'εἶτε / εἴητε', third: 'εἶεν / εἴησαν' }
    imperative:
      singular: { second: ἰσ-θι, third: ἐσ-τω }
      plural: { second: ἐσ-τε, third: 'ἐσ-των / ὀντων / ἐσ-τωσαν' }
    infinitive: εἶ-ναι
    participles: [{ stem: "\u0313", type: ών }]
  fut.mid:
    indicative:
      singular: { third: ἔσ-ται }

εἶμι: # Smyth 773
  pres.act:
    indicative:
      singular: { first: εἰ-μι, second: εἰ, third: εἰ-σι(ν) }
      plural: { first: ἰ-μεν, second: ἰ-τε, third: ἰ-ᾱσι(ν) }
    past:
      singular: { first: 'ᾖ-α / ᾔ-ειν', second: 'ᾔ-εισθα / ᾔ-εις', third: ᾔ-ει(ν) }
      plural: { first: ᾖ-μεν, second: ᾖ-τε, third: 'ᾖ-σαν / ᾔ-εσαν' }
    subjunctive:
      singular: { first: ἴ-ω, second: ἴ-ῃς, third: ἴ-ῃ }
      plural: { first: ἴ-ωμεν, second: ἴ-ητε, third: ἴ-ωσι(ν) }
    optative:
      singular: { first: 'ἴ-οιμι / ἰ-οίην', second: ἴ-οις, third: ἴ-οι }
      plural: { first: ἴ-οιμεν, second: ἴ-οιτε, third: ἴ-οιεν }
    imperative:
      singular: { second: ἰ-θι, third: ἰ-τω }
      plural: { second: ἰ-τε, third: 'ἰ-οντων / ἰ-τωσαν' }
    infinitive: ἰ-έναι
    participles: [{ stem: ἰ, type: ών }]

φημί: # Smyth 783
  pres.act: &assert
    indicative:
      singular: { first: φη-μί, second: 'φῄς / φής', third: φη-σί(ν) }
      plural: { first: φα-μέν, second: φα-τέ, third: φᾱ-σί(ν) }
    past:
      singular: { first: ἔφη-ν, second: 'ἔφη-σθα / ἔφη-ς', third: ἔφη }
      plural: { first: ἔφα-μεν, second: ἔφα-τε, third: ἔφα-σαν }
    subjunctive:
      singular: { first: φ-ῶ, second: φ-ῇς, third: φ-ῇ }
      plural: { first: φ-ῶμεν, second: φ-ῆτε, third: φ-ῶσι(ν) }
    optative:
      singular: { first: φ-αίην, second: φ-αίης, third: φ-αίη }
      plural:
        { first: 'φ-αῖμεν / φ-αίημεν', second: 'φ-αίητε / φ-αῖτε', third: 'φ-αῖεν / φ-αίησαν' }
    imperative:
      singular: { second: 'φα-θι / φα-θί', third: φα-τω }
      plural: { second: φα-τε, third: φα-ντων }
    infinitive: φά-ναι
    participles: [{ stem: φασκ, type: ων }, { stem: φ, type: άς }]

φημί2: # Compounds do not borrow the participle of φάσκω
  pres.act:
    <<: *assert
    participles: [{ stem: φ, type: άς }]

ἠμί: # Smyth 792
  pres.act:
    indicative:
      singular: { first: ἠ-μί, third: ἠ-σί(ν) }
    past:
      singular: { first: ἦν, third: ἦ }

χρή: # Smyth 793
  pres.act:
    indicative:
      singular: { third: χρή }
    past:
      singular: { third: 'χρῆν / ἐχρῆν' }
    subjunctive:
      singular: { third: χρ-ῇ }
    optative:
      singular: { third: χρ-είη }
    infinitive: χρῆ-ναι

οἶδα: # Smyth 795
  perf.act:
    indicative:
      singular: { first: οἰδ-α, second: οἰσ-θα, third: οἰδ-ε(ν) }
      plural: { first: ἰσ-μεν, second: ἰσ-τε, third: ἰσ-ᾱσι(ν) }
    past:
      singular: { first: 'ᾔδ-η / ᾔδ-ειν', second: 'ᾔδ-ησθα / ᾔδ-εις / ᾔδ-εισθα', third: ᾔδ-ει(ν) }
      plural:
        {
          first: 'ᾖσ-μεν / ᾔδ-εμεν / ᾔδ-ειμεν',
          second: 'ᾖσ-τε / ᾔδ-ετε / ᾔδ-ειτε',
          third: 'ᾖσαν / ᾔδ-εσαν',
        }
    subjunctive:
      singular: { first: εἰδ-ῶ, second: εἰδ-ῇς, third: εἰδ-ῇ }
      plural: { first: εἰδ-ῶμεν, second: εἰδ-ῆτε, third: εἰδ-ῶσι(ν) }
    optative:
      singular: { first: εἰδ-είην, second: εἰδ-είης, third: εἰδ-είη }
      plural:
        {
          first: 'εἰδ-εῖμεν / εἰδ-είημεν',
          second: 'εἰδ-εῖτε / εἰδ-είητε',
          third: 'εἰδ-εῖεν / εἰδ-είησαν',
        }
    imperative:
      singular: { second: ἰσ-θι, third: ἰσ-τω }
      plural: { second: ἰσ-τε, third: 'ἰσ-των / ἰσ-τωσαν' }
    infinitive: εἰδ-έναι
    participles: [{ stem: εἰδ, type: ώς }]

κεῖμαι: # Smyth 791
  pres.mp:
    indicative:
      singular: { first: κει-μαι, second: κει-σαι, third: κει-ται }
      plural: { first: κει-μεθα, second: κει-σθε, third: κει-νται }
    past:
      singular: { first: ἐκει-μην, second: ἐκει-σο, third: ἐκει-το }
      plural: { first: ἐκει-μεθα, second: ἐκει-σθε, third: ἐκει-ντο }
    subjunctive:
      singular: { first: κέ-ωμαι, second: κέ-ῃ, third: κέ-ηται }
      plural: { first: κε-ώμεθα, second: κέ-ησθε, third: κέ-ωνται }
    optative:
      singular: { first: κε-οίμην, second: κέ-οιο, third: κέ-οιτο }
      plural: { first: κε-οίμεθα, second: κέ-οισθε, third: κέ-οιντο }
    imperative:
      singular: { second: κει-σο, third: κει-σθω }
      plural: { second: κει-σθε, third: 'κει-σθων / κει-σθωσαν' }
    infinitive: κεῖ-σθαι
    participles: [{ stem: κει, type: μενος }]

ἧμαι: # Smyth 789
  pres.mp:
    indicative:
      singular: { first: ἡ-μαι, second: ἡ-σαι, third: ἡσ-ται }
      plural: { first: ἡ-μεθα, second: ἡ-σθε, third: ἡ-νται }
    past:
      singular: { first: ἥ-μην, second: ἧ-σο, third: ἧσ-το }
      plural: { first: ἥ-μεθα, second: ἧ-σθε, third: ἧ-ντο }
    imperative:
      singular: { second: ἡ-σο, third: ἡ-σθω }
      plural: { second: ἡ-σθε, third: ἡ-σθων }
    infinitive: ἧ-σθαι
    participles: [{ stem: ἡ, type: μενος }]

κάθημαι: # Smyth 790
  pres.mp:
    indicative:
      singular: { first: κάθη-μαι, second: κάθη-σαι, third: κάθη-ται }
      plural: { first: καθή-μεθα, second: κάθη-σθε, third: κάθη-νται }
    past:
      singular:
        {
          first: 'ἐκαθή-μην / καθή-μην',
          second: 'ἐκάθη-σο / καθῆ-σο',
          third: 'ἐκάθη-το / καθῆσ-το / καθῆ-το',
        }
      plural:
        {
          first: 'ἐκαθή-μεθα / καθή-μεθα',
          second: 'ἐκάθη-σθε / καθῆ-σθε',
          third: 'ἐκάθη-ντο / καθῆ-ντο',
        }
    subjunctive:
      singular: { first: καθ-ῶμαι, second: καθ-ῇ, third: καθ-ῆται }
      plural: { first: καθ-ώμεθα, second: καθ-ῆσθε, third: καθ-ῶνται }
    optative:
      singular: { first: καθ-οίμην, second: καθ-οῖο, third: καθ-οῖτο }
      plural: { first: καθ-οίμεθα, second: καθ-οῖσθε, third: καθ-οῖντο }
    imperative:
      singular: { second: κάθη-σο, third: καθή-σθω }
      plural: { second: κάθη-σθε, third: καθή-σθων }
    infinitive: καθῆ-σθαι
    participles: [{ stem: καθη, type: μενος }]

ἵημι: # Smyth 777
  pres.act:
    indicative:
      plural: { third: ῑ̔-ᾶσι(ν) }
    past:
      singular: { first: 'ῑ̔́-ην / ῑ̔́-ειν' }
  aor.act:
    past:
      singular: { first: ἧκ-α, second: ἧκ-ας, third: ἧκ-ε(ν) }
      plural: { first: 'εἷ-μεν / ἥκ-αμεν', second: 'εἷ-τε / ἥκ-ατε', third: 'εἷ-σαν / ἧκ-αν' }
    subjunctive:
      singular: { first: ὧ, second: ᾗς, third: ᾗ }
      plural: { first: ὧμεν, second: ἧτε, third: ὧσι(ν) }
    optative:
      singular: { first: εἵην, second: εἵης, third: εἵη }
      plural: { first: 'εἷμεν / εἵημεν', second: 'εἷτε / εἵητε', third: 'εἷεν / εἵησαν' }
    imperative:
      singular: { second: ἑ-ς, third: ἑ-τω }
      plural: { second: ἑ-τε, third: ἑ-ντων }
    infinitive: εἷ-ναι
    participles: [{ stem: "\u0314", type: είς }]
  aor.mid:
    past:
      singular: { first: εἵ-μην, second: εἷ-σο, third: εἷ-το }
      plural: { first: εἵ-μεθα, second: εἷ-σθε, third: εἷ-ντο }
    subjunctive:
      singular: { first: ὧμαι, second: ᾗ, third: ἧται }
      plural: { first: ὥμεθα, second: ἧσθε, third: ὧνται }
    optative:
      singular: { first: εἵμην, second: εἷο, third: 'εἷτο / οἷτο' }
      plural: { first: 'εἵμεθα / οἵμεθα', second: 'εἷσθε / οἷσθε', third: 'εἷντο / οἷντο' }
    imperative:
      singular: { second: οὗ, third: ἑ-σθω }
      plural: { second: ἑ-σθε, third: ἑ-σθων }
    infinitive: ἕ-σθαι
    participles: [{ stem: ἑ, type: μενος }]

ἀφίημι: # Only the variants with an augmented preverb
  pres.act:
    past:
      singular: { first: ἠφῑ́-ειν, third: ἠφῑ́-ει }
      plural: { third: ἠφῑ́-εσαν }

ἵστημι: # Smyth 417
  perf.act:
    indicative:
      plural:
        {
          first: 'ἕστα-μεν / ἑστήκ-αμεν',
          second: 'ἕστα-τε / ἑστήκ-ατε',
          third: 'ἑστ-ᾶσι(ν) / ἑστήκ-ᾱσι(ν)',
        }
    past:
      plural:
        {
          first: 'ἕστα-μεν / εἱστήκ-εμεν',
          second: 'ἕστα-τε / εἱστήκ-ετε',
          third: 'ἕστα-σαν / εἱστήκ-εσαν / ἑστήκ-εσαν',
        }
    subjunctive:
      singular: { first: 'ἑστ-ῶ / ἑστήκ-ω', second: 'ἑστ-ῇς / ἑστήκ-ῃς', third: 'ἑστ-ῇ / ἑστήκ-ῃ' }
      plural:
        {
          first: 'ἑστ-ῶμεν / ἑστήκ-ωμεν',
          second: 'ἑστ-ῆτε / ἑστήκ-ητε',
          third: 'ἑστ-ῶσι(ν) / ἑστήκ-ωσι(ν)',
        }
    optative:
      singular:
        {
          first: 'ἑστ-αίην / ἑστήκ-οιμι',
          second: 'ἑστ-αίης / ἑστήκ-οις',
          third: 'ἑστ-αίη / ἑστήκ-οι',
        }
      plural:
        {
          first: 'ἑστ-αῖμεν / ἑστήκ-οιμεν',
          second: 'ἑστ-αῖτε / ἑστήκ-οιτε',
          third: 'ἑστ-αῖεν / ἑστήκ-οιεν',
        }
    imperative:
      singular: { second: ἕστα-θι, third: ἑστά-τω }
      plural: { second: ἕστα-τε, third: ἑστά-ντων }
    infinitive: ἑστά-ναι / ἑστηκ-έναι
    participles: [{ stem: ἑστ, type: αώς }, { stem: ἑστηκ, type: ώς }]

βαίνω: # Smyth 704 a
  perf.act:
    indicative:
      plural: { third: 'βεβήκ-ᾱσι(ν) / βεβ-ᾶσι(ν)' }
    participles: [{ stem: βεβηκ, type: ώς }, { stem: βεβ, type: αώς }]

θνῄσκω: &die # Smyth 704 c
  perf.act:
    indicative:
      plural:
        {
          first: 'τέθνα-μεν / τεθνήκ-αμεν',
          second: 'τέθνα-τε / τεθνήκ-ατε',
          third: 'τεθν-ᾶσι(ν) / τεθνήκ-ᾱσι(ν)',
        }
    past:
      plural: { third: 'ἐτέθνα-σαν / ἐτεθνήκ-εσαν' }
    optative:
      singular: { first: τεθν-αίην, second: τεθν-αίης, third: τεθν-αίη }
      plural: { first: τεθν-αῖμεν, second: τεθν-αῖτε, third: τεθν-αῖεν }
    imperative:
      singular: { second: τέθνα-θι, third: τεθνά-τω }
      plural: { second: τέθνα-τε, third: τεθνά-ντων }
    infinitive: τεθνά-ναι / τεθνηκ-έναι
    participles: [{ stem: τεθνηκ, type: ώς }, { stem: τεθνε, type: αώς }]

τέθνηκα: *die

δέδοικα: # Smyth 703
  perf.act:
    indicative:
      plural:
        {
          first: 'δέδι-μεν / δεδοίκ-αμεν',
          second: 'δέδι-τε / δεδοίκ-ατε',
          third: 'δεδί-ᾱσι(ν) / δεδοίκ-ᾱσι(ν)',
        }
    past:
      plural:
        {
          first: 'ἐδέδι-μεν / ἐδεδοίκ-εμεν',
          second: 'ἐδέδι-τε / ἐδεδοίκ-ετε',
          third: 'ἐδέδι-σαν / ἐδεδοίκ-εσαν',
        }
    optative:
      singular: { first: δεδοίκ-οιμι, second: δεδοίκ-οις, third: 'δεδοίκ-οι / δεδι-είη' }
      plural: { first: δεδοίκ-οιμεν, second: δεδοίκ-οιτε, third: δεδοίκ-οιεν }
    imperative:
      singular: { second: δέδι-θι, third: δεδί-τω }
      plural: { second: δέδι-τε, third: δεδί-ντων }
    infinitive: δεδι-έναι / δεδοικ-έναι
    participles: [{ stem: δεδι, type: ώς }, { stem: δεδοικ, type: ώς }]

ἔοικα: # Smyth 704 d
  perf.act:
    indicative:
      plural: { first: 'ἐοίκ-αμεν / ἔοιγ-μεν', third: 'ἐοίκ-ᾱσι(ν) / εἴξ-ᾱσι(ν)' }
    infinitive: ἐοικ-έναι / εἰκ-έναι
    participles: [{ stem: ἐοικ, type: ώς }, { stem: εἰκ, type: ώς }]

γίγνομαι: # Smyth 704 b
  perf.act:
    participles: [{ stem: γεγον, type: ώς }, { stem: γεγ, type: αώς }]

χράω2: # ἀπόχρη
  pres.act:
    indicative:
      singular: { third: χρ-ή }

κράζω: # Smyth 704 e
  perf.act:
    imperative:
      singular: { second: κέκρᾱχ-θι }

ἔρχομαι: # Smyth 424 b
  aor.act:
    imperative:
      singular: { second: ἐλθ-έ }

εὑρίσκω:
  aor.act:
    imperative:
      singular: { second: εὑρ-έ }

λαμβάνω:
  aor.act:
    imperative:
      singular: { second: λαβ-έ }

ὁράω: &see
  aor.act:
    imperative:
      singular: { second: 'ἰδ-έ / ἰδ-ε' }
  fut.mid:
    indicative:
      singular: { second: 'ὄψ-ει / ὄψ-ῃ' }

ὁράω2: *see

εἶπον: # Attic has α in the second persons (Smyth 549)
  aor.act: &say
    past:
      singular: { first: 'εἶπ-ον / εἶπ-α', second: 'εἶπ-ες / εἶπ-ας' }
      plural: { second: 'εἴπ-ετε / εἴπ-ατε' }
    imperative:
      singular: { second: 'εἰπ-έ / εἰπ-ον', third: 'εἰπ-ετω / εἰπ-ατω' }
      plural: { second: 'εἰπ-ετε / εἰπ-ατε' }

λέγω:
  aor2.act: *say

λέγω4: # For a contracting προ, since προερῶ has no augment to contract with
  aor2.act: *say

φέρω: # Outside the first person singular, the indicative has α
  aor.act:
    past:
      singular: { second: ἤνεγκ-ας }
      plural: { first: 'ἠνέγκ-αμεν / ἠνέγκ-ομεν', second: ἠνέγκ-ατε, third: 'ἤνεγκ-αν / ἤνεγκ-ον' }

ἔχω: # Compounds have the optative -σχοιμι
  aor.act:
    optative:
      singular: { first: σχ-οίην, second: σχ-οίης, third: σχ-οίη }
      plural: { third: 'σχ-οῖεν / σχ-οίησαν' }
    imperative:
      singular: { second: σχ-ές }

ἔχω2: &hold
  aor.act:
    imperative:
      singular: { second: σχ-ές }

ἔχω3: *hold # Compounds without the future -σχήσω

ὀφείλω: # ὤφελον has only an indicative
  aor2.act:
    subjunctive: &unused
      singular: { first: '', second: '', third: '' }
      plural: { first: '', second: '', third: '' }
    optative: *unused
    imperative: *unused
    infinitive: ''
    participles: []

ἀμπέχω: # The accent cannot precede the second augment (Smyth 426)
  pres.act:
    past:
      singular: { first: ἠμπεῖχ-ον, second: ἠμπεῖχ-ες, third: ἠμπεῖχ-ε(ν) }
      plural: { third: ἠμπεῖχ-ον }

ἀνέχομαι:
  aor.mid:
    imperative:
      singular: { second: ἀνάσχ-ου }

πίνω:
  aor.act:
    imperative:
      singular: { second: 'πῑ-θι / πι-ε' }

βούλομαι: # Smyth 628
  pres.mp:
    indicative:
      singular: { second: 'βούλ-ει / βούλ-ῃ' }

οἴομαι:
  pres.mp:
    indicative:
      singular: { first: 'οἴ-ομαι / οἶ-μαι', second: οἴ-ει }
    past:
      singular: { first: 'ᾤ-μην / ᾠ-όμην' }

μιμνῄσκω: # Smyth 709, 711
  perf.mp:
    subjunctive:
      singular: { first: μεμν-ῶμαι, second: μεμν-ῇ, third: μεμν-ῆται }
      plural: { first: μεμν-ώμεθα, second: μεμν-ῆσθε, third: μεμν-ῶνται }
    optative:
      singular:
        {
          first: 'μεμν-ῄμην / μεμν-ῴμην',
          second: 'μεμν-ῇο / μεμν-ῷο',
          third: 'μεμν-ῇτο / μεμν-ῷτο',
        }
      plural:
        {
          first: 'μεμν-ῄμεθα / μεμν-ῴμεθα',
          second: 'μεμν-ῇσθε / μεμν-ῷσθε',
          third: 'μεμν-ῇντο / μεμν-ῷντο',
        }

κτάομαι:
  perf.mp:
    subjunctive:
      singular: { first: κεκτ-ῶμαι, second: κεκτ-ῇ, third: κεκτ-ῆται }
      plural: { first: κεκτ-ώμεθα, second: κεκτ-ῆσθε, third: κεκτ-ῶνται }
    optative:
      singular:
        {
          first: 'κεκτ-ῄμην / κεκτ-ῴμην',
          second: 'κεκτ-ῇο / κεκτ-ῷο',
          third: 'κεκτ-ῇτο / κεκτ-ῷτο',
        }
      plural:
        {
          first: 'κεκτ-ῄμεθα / κεκτ-ῴμεθα',
          second: 'κεκτ-ῇσθε / κεκτ-ῷσθε',
          third: 'κεκτ-ῇντο / κεκτ-ῷντο',
        }

δέω2: # The middle δέει stays open, unlike the active δεῖ (Smyth 397 a)
  pres.mp:
    indicative:
      singular: { second: 'δ-έῃ / δ-έει' }

πέτομαι: # The infinitive keeps its accent in compounds (Smyth 426 d)
  aor.mid:
    infinitive: πτ-έσθαι / πτά-σθαι

φθίνω: # Smyth 688
  aor.mid:
    past:
      singular: { first: ἐφθί-μην, second: ἔφθι-σο, third: ἔφθι-το }
      plural: { first: ἐφθί-μεθα, second: ἔφθι-σθε, third: ἔφθι-ντο }
    infinitive: φθί-σθαι
    participles: [{ stem: φθι, type: μενος }]

κίω:
  pres.act:
    participles: [{ stem: κι, type: ών }]

βιόω: # βιοίην is the present optative
  aor.act:
    optative:
      singular:
        {
          first: 'βι-ῴην / βιώσ-αιμι',
          second: 'βι-ῴης / βιώσ-ειας / βιώσ-αις',
          third: 'βι-ῴη / βι-οίη / βιώσ-ειε(ν) / βιώσ-αι',
        }
      plural:
        {
          first: 'βι-ῷμεν / βιώσ-αιμεν',
          second: 'βι-ῷτε / βιώσ-αιτε',
          third: 'βι-ῷεν / βιώσ-ειαν / βιώσ-αιεν',
        }

κραίνω: # The perfect has only κέκρανται
  perf.mp:
    indicative:
      singular: { first: '', second: '' }
      plural: { first: '', second: '', third: '' }
    past: *unused
    imperative: *unused
    infinitive: ''
    participles: []

ὀνίνημι: # ὠφέλουν supplies the imperfect active
  pres.act:
    past: *unused
  aor.mid:
    past:
      singular: { first: ὠνή-μην, second: ὤνη-σο, third: ὤνη-το }
      plural: { first: ὠνή-μεθα, second: ὤνη-σθε, third: ὤνη-ντο }
    imperative:
      singular: { second: ὄνη-σο, third: ὀνή-σθω }
      plural: { second: ὄνη-σθε, third: ὀνή-σθων }
    participles: [{ stem: ὀνη, type: μενος }]

λούω: # Attic drops the υ before a short vowel, and contracts (Smyth 398 a)
  pres.mp:
    indicative:
      singular: { first: 'λού-ομαι / λοῦ-μαι', third: 'λού-εται / λοῦ-ται' }
      plural:
        {
          first: 'λου-όμεθα / λού-μεθα',
          second: 'λού-εσθε / λοῦ-σθε',
          third: 'λού-ονται / λοῦ-νται',
        }
    past:
      singular: { first: 'ἐλου-όμην / ἐλού-μην', third: 'ἐλού-ετο / ἐλοῦ-το' }
      plural:
        {
          first: 'ἐλου-όμεθα / ἐλού-μεθα',
          second: 'ἐλού-εσθε / ἐλοῦ-σθε',
          third: 'ἐλού-οντο / ἐλοῦ-ντο',
        }
    infinitive: λού-εσθαι / λοῦ-σθαι
    participles: [{ stem: λου-ο, type: μενος }, { stem: λου, type: μενος }]
