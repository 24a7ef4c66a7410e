# Cells that the class of a word does not produce. A word without a class is spelled out in full.
# A list is in the order nominative, genitive, dative, accusative, vocative. A hyphen starts the
# ending, " / " separates variants, and (ν) is movable.

ἀνήρ:
  singular: [ἀνήρ, ἀνδρ-ός, ἀνδρ-ί, ἄνδρ-α, ἄνερ]
  plural: [ἄνδρ-ες, ἀνδρ-ῶν, ἀνδρ-άσι(ν), ἄνδρ-ας, ἄνδρ-ες]

θεός:
  singular:
    vocative: θε-ός / θε-έ

παῖς:
  singular:
    vocative: παῖ
  plural:
    genitive: παίδ-ων

πατήρ:
  singular: [πατήρ, πατρ-ός, πατρ-ί, πατέρ-α, πάτερ]
  plural: [πατέρ-ες, πατέρ-ων, πατρ-άσι(ν), πατέρ-ας, πατέρ-ες]

γυνή:
  singular: [γυνή, γυναικ-ός, γυναικ-ί, γυναῖκ-α, γύναι]
  plural: [γυναῖκ-ες, γυναικ-ῶν, γυναι-ξί(ν), γυναῖκ-ας, γυναῖκ-ες]

μήτηρ:
  singular: [μήτηρ, μητρ-ός, μητρ-ί, μητέρ-α, μῆτερ]
  plural: [μητέρ-ες, μητέρ-ων, μητρ-άσι(ν), μητέρ-ας, μητέρ-ες]

χείρ: # Tragedy also has the stem χερ- outside the dative plural
  singular: [χείρ, χειρ-ός / χερ-ός, χειρ-ί / χερ-ί, χεῖρ-α / χέρ-α, χείρ]
  plural: [χεῖρ-ες / χέρ-ες, χειρ-ῶν / χερ-ῶν, χερ-σί(ν), χεῖρ-ας / χέρ-ας, χεῖρ-ες / χέρ-ες]

χάρις:
  singular:
    accusative: χάρι-ν / χάριτ-α

ναῦς:
  singular: [ναῦ-ς, νε-ώς, νη-ΐ / νη-ί, ναῦ-ν, ναῦ]
  plural: [νῆ-ες, νε-ῶν, ναυ-σί(ν), ναῦ-ς, νῆ-ες]

υἱός:
  singular:
    genitive: υἱ-οῦ / υἱ-έος / ὑ-οῦ / ὑ-έος
    dative: υἱ-ῷ / υἱ-εῖ / ὑ-ῷ / ὑ-εῖ
  plural:
    nominative: υἱ-οί / υἱ-εῖς / ὑ-οί / ὑ-εῖς
    genitive: υἱ-ῶν / υἱ-έων / ὑ-ῶν / ὑ-έων
    dative: υἱ-οῖς / υἱ-έσι(ν) / ὑ-οῖς / ὑ-έσι(ν)
    accusative: υἱ-ούς / υἱ-εῖς / ὑ-ούς / ὑ-εῖς
    vocative: υἱ-οί / υἱ-εῖς / ὑ-οί / ὑ-εῖς

ἀδελφός:
  singular:
    vocative: ἄδελφ-ε / ἀδελφ-έ

μάρτυς:
  plural:
    dative: μάρτυ-σι(ν)

θυγάτηρ:
  singular: [θυγάτηρ, θυγατρ-ός, θυγατρ-ί, θυγατέρ-α, θύγατερ]
  plural: [θυγατέρ-ες, θυγατέρ-ων, θυγατρ-άσι(ν), θυγατέρ-ας, θυγατέρ-ες]

δεσπότης:
  singular:
    vocative: δέσποτ-α

τεῖχος:
  plural:
    genitive: τειχ-ῶν / τειχ-έων

κύων:
  singular:
    vocative: κύον

δόρυ:
  singular:
    genitive: δόρατ-ος / δορ-ός
    dative: δόρατ-ι / δορ-ί / δόρ-ει

φῶς:
  plural:
    genitive: φώτ-ων

κέρδος:
  plural:
    genitive: κερδ-ῶν / κερδ-έων

δάκρυον:
  plural:
    dative: δακρύ-οις / δάκρυ-σι(ν)

ὄρος:
  plural:
    genitive: ὀρ-ῶν / ὀρ-έων

τριήρης:
  singular: [τριήρ-ης, τριήρ-ους, τριήρ-ει, τριήρ-η, τριῆρ-ες]
  plural: [τριήρ-εις, τριήρ-ων / τριηρ-ῶν, τριήρ-εσι(ν), τριήρ-εις, τριήρ-εις]

σῖτος:
  plural:
    nominative: σῖτ-α
    accusative: σῖτ-α
    vocative: σῖτ-α

ἄστυ:
  singular: [ἄστ-υ, ἄστ-εως, ἄστ-ει, ἄστ-υ, ἄστ-υ]
  plural: [ἄστ-η, ἄστ-εων, ἄστ-εσι(ν), ἄστ-η, ἄστ-η]

ὄρνις:
  singular:
    accusative: ὄρνι-ν / ὄρνιθ-α
  plural:
    nominative: ὄρνιθ-ες / ὄρν-εις
    genitive: ὀρνίθ-ων / ὄρν-εων
    accusative: ὄρνιθ-ας / ὄρν-εις
    vocative: ὄρνιθ-ες / ὄρν-εις

δεσμός:
  plural:
    nominative: δεσμ-οί / δεσμ-ά
    accusative: δεσμ-ούς / δεσμ-ά
    vocative: δεσμ-οί / δεσμ-ά

γῆρας:
  singular:
    dative: γήρ-ᾳ / γήρ-αι

βοῦς:
  singular: [βοῦ-ς, βο-ός, βο-ΐ, βοῦ-ν, βοῦ]
  plural: [βό-ες, βο-ῶν, βου-σί(ν), βοῦ-ς, βό-ες]

κάρα:
  singular: [κάρα, κρατ-ός, κρατ-ί / κάρ-ᾳ, κάρα, κάρα]

εἰκών:
  singular:
    accusative: εἰκόν-α / εἰκ-ώ
  plural:
    accusative: εἰκόν-ας / εἰκ-ούς

σταθμός:
  plural:
    nominative: σταθμ-οί / σταθμ-ά
    accusative: σταθμ-ούς / σταθμ-ά
    vocative: σταθμ-οί / σταθμ-ά

οὖς:
  plural:
    genitive: ὤτ-ων

αἰδώς:
  singular: [αἰδ-ώς, αἰδ-οῦς, αἰδ-οῖ, αἰδ-ῶ, αἰδ-ώς]

σωτήρ:
  singular:
    vocative: σῶτερ

στάδιον:
  plural:
    nominative: στάδι-α / στάδι-οι
    accusative: στάδι-α / σταδί-ους
    vocative: στάδι-α / στάδι-οι

γέλως:
  singular:
    accusative: γέλωτ-α / γέλω-ν

χρέος:
  singular:
    nominative: χρέ-ος / χρέ-ως
    genitive: χρέ-ους / χρέ-ως
    accusative: χρέ-ος / χρέ-ως
    vocative: χρέ-ος
  plural:
    nominative: χρέ-α
    genitive: χρε-ῶν
    accusative: χρέ-α
    vocative: χρέ-α

θρίξ:
  plural:
    dative: θρι-ξί(ν)

ὗς:
  singular: [ὗ-ς, ὑ-ός, ὑ-ΐ, ὗ-ν, ὗ]
  plural: [ὕ-ες, ὑ-ῶν, ὑ-σί(ν), ὗ-ς / ὕ-ας, ὕ-ες]

κέρας:
  singular: [κέρας, κέρατ-ος / κέρ-ως, κέρατ-ι / κέρ-ᾳ, κέρας, κέρας]
  plural: [κέρατ-α / κέρ-α, κεράτ-ων / κερ-ῶν, κέρα-σι(ν), κέρατ-α / κέρ-α, κέρατ-α / κέρ-α]

χρώς:
  singular:
    genitive: χρωτ-ός / χρο-ός
    dative: χρωτ-ί / χρο-ΐ / χρῷ
    accusative: χρῶτ-α / χρό-α

δένδρον:
  plural:
    dative: δένδρ-οις / δένδρ-εσι(ν)

κέλευθος:
  plural:
    nominative: κέλευθ-οι / κέλευθ-α
    accusative: κελεύθ-ους / κέλευθ-α
    vocative: κέλευθ-οι / κέλευθ-α

ὄνειρος:
  plural:
    nominative: ὄνειρ-οι / ὀνείρατ-α
    genitive: ὀνείρ-ων / ὀνειράτ-ων
    dative: ὀνείρ-οις / ὀνείρα-σι(ν)
    accusative: ὀνείρ-ους / ὀνείρατ-α
    vocative: ὄνειρ-οι / ὀνείρατ-α

φάτις:
  singular:
    nominative: φάτ-ις
    accusative: φάτ-ιν
    vocative: φάτ-ι

γαστήρ:
  singular: [γαστήρ, γαστρ-ός, γαστρ-ί, γαστέρ-α, γαστήρ]
  plural: [γαστέρ-ες, γαστέρ-ων, γαστρ-άσι(ν), γαστέρ-ας, γαστέρ-ες]

γραῦς:
  singular: [γραῦ-ς, γρα-ός, γρα-ΐ, γραῦ-ν, γραῦ]
  plural: [γρᾶ-ες, γρα-ῶν, γραυ-σί(ν), γραῦ-ς, γρᾶ-ες]

τέρας:
  plural:
    nominative: τέρατ-α / τέρ-α
    genitive: τεράτ-ων / τερ-ῶν
    accusative: τέρατ-α / τέρ-α
    vocative: τέρατ-α / τέρ-α

ἥρως:
  singular: [ἥρως, ἥρω-ος / ἥρω, ἥρω-ϊ / ἥρω-ι / ἥρῳ, ἥρω-α / ἥρω, ἥρω-ς]
  plural: [ἥρω-ες, ἡρώ-ων, ἥρω-σι(ν), ἥρω-ας / ἥρω-ς, ἥρω-ες]

λαγώς:
  singular: [λαγ-ώς / λαγ-ῶς, λαγ-ώ / λαγ-ῶ, λαγ-ῴ / λαγ-ῷ, λαγ-ών / λαγ-ώ / λαγ-ῶν / λαγ-ῶ]

κλέος:
  singular: [κλέ-ος, κλέ-ους, κλέ-ει, κλέ-ος, κλέ-ος]
  plural:
    nominative: κλέ-α
    accusative: κλέ-α
    vocative: κλέ-α

βρέτας:
  singular: [βρέτ-ας, βρέτ-εος, βρέτ-ει, βρέτ-ας, βρέτ-ας]
  plural:
    nominative: βρέτ-η / βρέτ-εα
    genitive: βρετ-έων
    accusative: βρέτ-η / βρέτ-εα
    vocative: βρέτ-η / βρέτ-εα

τρίπους:
  singular:
    accusative: τρίποδ-α / τρίπου-ν

τέκος:
  singular:
    genitive: τέκ-εος
  plural:
    nominative: τέκ-εα
    genitive: τεκ-έων
    accusative: τέκ-εα
    vocative: τέκ-εα

ἀστήρ:
  plural:
    dative: ἀστρ-άσι(ν) / ἄστρ-ασι(ν)

ἄνθος:
  plural:
    genitive: ἀνθ-έων / ἀνθ-ῶν

σέλας:
  singular: [σέλ-ας, σέλ-αος, σέλ-ᾳ / σέλ-αι, σέλ-ας, σέλ-ας]

κόνις:
  singular:
    genitive: κόν-εως / κόν-εος

δμώς:
  singular: [δμώ-ς, δμω-ός, δμω-ΐ, δμῶ-α, δμώ-ς]
  plural: [δμῶ-ες, δμώ-ων, δμω-σί(ν), δμῶ-ας, δμῶ-ες]

λύχνος:
  plural:
    nominative: λύχν-οι / λύχν-α
    accusative: λύχν-ους / λύχν-α
    vocative: λύχν-οι / λύχν-α

οἶς:
  singular: [οἶ-ς, οἰ-ός, οἰ-ί, οἶ-ν, οἶ]
  plural: [οἶ-ες, οἰ-ῶν, οἰ-σί(ν), οἶ-ς, οἶ-ες]

ἕως:
  singular:
    accusative: ἕ-ω

ὀφρῦς:
  singular:
    nominative: ὀφρ-ῦς / ὀφρ-ύς
    accusative: ὀφρ-ῦν / ὀφρ-ύν
    vocative: ὀφρ-ῦ / ὀφρ-ύ

δρῦς:
  singular: [δρῦ-ς, δρυ-ός, δρυ-ΐ / δρυ-ί, δρῦ-ν, δρῦ]
  plural: [δρύ-ες, δρυ-ῶν, δρυ-σί(ν), δρῦ-ς / δρύ-ας, δρύ-ες]

χεῖλος:
  plural:
    genitive: χειλ-ῶν / χειλ-έων

μῆνις:
  singular: [μῆν-ις, μήν-ιος / μήνιδ-ος, μήνιδ-ι, μῆν-ιν, μῆν-ι]

χρήστης:
  plural:
    genitive: χρήστ-ων

ἰχθύς:
  singular:
    nominative: ἰχθ-ύς / ἰχθ-ῦς
    accusative: ἰχθ-ύν / ἰχθ-ῦν

ἔαρ:
  singular: [ἔαρ, ἦρ-ος / ἔαρ-ος, ἦρ-ι / ἔαρ-ι, ἔαρ, ἔαρ]

ἀρήν:
  plural:
    dative: ἀρν-άσι(ν)

νεώς:
  singular:
    accusative: νε-ών / νε-ώ

οὖδας:
  singular: [οὖδ-ας, οὔδ-εος, οὔδ-ει, οὖδ-ας, οὖδ-ας]

κλείς:
  singular:
    accusative: κλεῖ-ν / κλεῖδ-α
  plural:
    accusative: κλεῖ-ς / κλεῖδ-ας

χοῦς:
  singular: [χοῦ-ς, χο-ός / χο-ῶς, χο-ΐ, χο-ᾶ / χοῦ-ν, χοῦ]
  plural: [χό-ες, χο-ῶν, χου-σί(ν), χο-ᾶς / χό-ας, χό-ες]

ἀφύη:
  plural:
    genitive: ἀφύ-ων

μῦς:
  singular: [μῦ-ς, μυ-ός, μυ-ΐ / μυ-ί, μῦ-ν, μῦ]
  plural: [μύ-ες, μυ-ῶν, μυ-σί(ν), μῦ-ς / μύ-ας, μύ-ες]

ὀσφῦς:
  singular:
    nominative: ὀσφ-ῦς / ὀσφ-ύς
    accusative: ὀσφ-ῦν / ὀσφ-ύν
    vocative: ὀσφ-ῦ / ὀσφ-ύ

ἔγχελυς:
  singular:
    genitive: ἐγχέλ-υος / ἐγχέλ-εως
  plural: [ἐγχέλ-εις, ἐγχέλ-εων, ἐγχέλ-εσι(ν), ἐγχέλ-εις, ἐγχέλ-εις]

κνέφας:
  singular: [κνέφ-ας, κνέφ-ους, κνέφ-ᾳ, κνέφ-ας, κνέφ-ας]

ἶνις:
  singular:
    nominative: ἶν-ις
    accusative: ἶν-ιν
    vocative: ἶν-ι

ἀρχιτέκτων:
  singular:
    vocative: ἀρχίτεκτον

κατάγελως:
  singular:
    accusative: καταγέλωτ-α / κατάγελω-ν

ἅλως:
  singular:
    accusative: ἅλ-ω / ἅλ-ων

καταπύγων:
  singular:
    vocative: κατάπυγον

ἀτταγᾶς:
  singular: [ἀτταγ-ᾶς, ἀτταγ-ᾶ, ἀτταγ-ᾷ, ἀτταγ-ᾶν, ἀτταγ-ᾶ]
  plural: [ἀτταγ-αῖ, ἀτταγ-ῶν, ἀτταγ-αῖς, ἀτταγ-ᾶς, ἀτταγ-αῖ]

βορέας:
  singular:
    nominative: βορέ-ας / βορρ-ᾶς
    genitive: βορέ-ου / βορρ-ᾶ
    dative: βορέ-ᾳ / βορρ-ᾷ
    accusative: βορέ-αν / βορρ-ᾶν
    vocative: βορέ-α / βορρ-ᾶ

μῆτις:
  singular: [μῆτ-ις, μήτιδ-ος / μήτ-ιος, μήτιδ-ι, μῆτ-ιν, μῆτ-ι]

μέθυ:
  singular:
    nominative: μέθυ
    genitive: μέθυ-ος
    accusative: μέθυ

δέος:
  singular: [δέ-ος, δέ-ους, δέ-ει, δέ-ος, δέ-ος]
  plural:
    nominative: δέ-η
    accusative: δέ-η
    vocative: δέ-η

ὄργυια:
  singular: [ὄργυι-α / ὀργυι-ά, ὀργυι-ᾶς, ὀργυι-ᾷ, ὄργυι-αν / ὀργυι-άν, ὄργυι-α / ὀργυι-ά]
  plural: [ὀργυι-αί, ὀργυι-ῶν, ὀργυι-αῖς, ὀργυι-άς, ὀργυι-αί]

τυφώς:
  singular: [τυφ-ώς, τυφ-ῶ, τυφ-ῷ, τυφ-ῶ]

δᾴς:
  plural:
    genitive: δᾴδ-ων

αὐτόχειρ:
  plural:
    dative: αὐτόχερ-σι(ν)

ἔπηλυς:
  singular:
    accusative: ἔπηλυ-ν / ἐπήλυδ-α

κάλπις:
  singular:
    accusative: κάλπι-ν / κάλπιδ-α

τύρσις:
  singular:
    genitive: τύρσ-ιος

κύστις:
  singular:
    genitive: κύστ-εως / κύστιδ-ος

πρών:
  singular:
    genitive: πρων-ός / πρῶν-ος

πατραλοίας:
  singular:
    genitive: πατραλοί-ου / πατραλοί-α
    vocative: πατραλοῖ-α / πατραλοί-α

ἱερομνήμων:
  singular:
    vocative: ἱερόμνημον

ὄναρ:
  singular:
    nominative: ὄναρ
    accusative: ὄναρ

κέαρ:
  singular:
    nominative: κέαρ
    accusative: κέαρ

ὕπαρ:
  singular:
    nominative: ὕπαρ
    accusative: ὕπαρ

τέκμαρ:
  singular:
    nominative: τέκμαρ
    accusative: τέκμαρ

μῆχαρ:
  singular:
    nominative: μῆχαρ
    accusative: μῆχαρ

ἄρχων:
  singular:
    vocative: ἄρχων / ἄρχον

# Poetic words. Attic poets leave their genitive plural uncontracted.
λέχος:
  plural:
    genitive: λεχ-έων / λεχ-ῶν

ἄλγος:
  plural:
    genitive: ἀλγ-έων / ἀλγ-ῶν

ἄχος:
  plural:
    genitive: ἀχ-έων / ἀχ-ῶν

τεῦχος:
  plural:
    genitive: τευχ-έων / τευχ-ῶν

νεῖκος:
  plural:
    genitive: νεικ-έων / νεικ-ῶν

ἔγχος:
  plural:
    genitive: ἐγχ-έων / ἐγχ-ῶν

φᾶρος:
  plural:
    genitive: φαρ-έων / φαρ-ῶν

στέφος:
  plural:
    genitive: στεφ-έων / στεφ-ῶν

σάκος:
  plural:
    genitive: σακ-έων / σακ-ῶν
