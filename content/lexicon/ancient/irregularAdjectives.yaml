# Cells that the class of a word does not produce. A word without a class is spelled out in full.
# A list is in the order nominative, genitive, dative, accusative, vocative. A hyphen starts the
# ending, " / " separates variants, and (ν) is movable.

πολύς:
  m:
    singular: [πολύς, πολλ-οῦ, πολλ-ῷ, πολ-ύν]
    plural: [πολλ-οί, πολλ-ῶν, πολλ-οῖς, πολλ-ούς]
  f:
    singular: [πολλ-ή, πολλ-ῆς, πολλ-ῇ, πολλ-ήν]
    plural: [πολλ-αί, πολλ-ῶν, πολλ-αῖς, πολλ-άς]
  n:
    singular: [πολ-ύ, πολλ-οῦ, πολλ-ῷ, πολ-ύ]
    plural: [πολλ-ά, πολλ-ῶν, πολλ-οῖς, πολλ-ά]

πᾶς:
  m:
    singular: [πᾶς, παντ-ός, παντ-ί, πάντ-α, πᾶς]
    plural: [πάντ-ες, πάντ-ων, πᾶ-σι(ν), πάντ-ας, πάντ-ες]
  f:
    singular: [πᾶσ-α, πάσ-ης, πάσ-ῃ, πᾶσ-αν, πᾶσ-α]
    plural: [πᾶσ-αι, πασ-ῶν, πάσ-αις, πάσ-ας, πᾶσ-αι]
  n:
    singular: [πᾶν, παντ-ός, παντ-ί, πᾶν, πᾶν]
    plural: [πάντ-α, πάντ-ων, πᾶ-σι(ν), πάντ-α, πάντ-α]

μέγας:
  m:
    singular: [μέγα-ς, μεγάλ-ου, μεγάλ-ῳ, μέγα-ν, μεγάλ-ε / μέγα-ς]
    plural: [μεγάλ-οι, μεγάλ-ων, μεγάλ-οις, μεγάλ-ους, μεγάλ-οι]
  f:
    singular: [μεγάλ-η, μεγάλ-ης, μεγάλ-ῃ, μεγάλ-ην, μεγάλ-η]
    plural: [μεγάλ-αι, μεγάλ-ων, μεγάλ-αις, μεγάλ-ας, μεγάλ-αι]
  n:
    singular: [μέγα, μεγάλ-ου, μεγάλ-ῳ, μέγα, μέγα]
    plural: [μεγάλ-α, μεγάλ-ων, μεγάλ-οις, μεγάλ-α, μεγάλ-α]

εἷς:
  m:
    singular: [εἷς, ἑν-ός, ἑν-ί, ἕν-α]
  f:
    singular: [μί-α, μι-ᾶς, μι-ᾷ, μί-αν]
  n:
    singular: [ἕν, ἑν-ός, ἑν-ί, ἕν]

δύο:
  plural: [δύ-ο, δυ-οῖν, δυ-οῖν, δύ-ο]

τρεῖς:
  m:
    plural: [τρ-εῖς, τρι-ῶν, τρι-σί(ν), τρ-εῖς]
  f:
    plural: [τρ-εῖς, τρι-ῶν, τρι-σί(ν), τρ-εῖς]
  n:
    plural: [τρί-α, τρι-ῶν, τρι-σί(ν), τρί-α]

τάλας:
  m:
    singular:
      vocative: τάλ-αν / τάλ-ας

τέτταρες:
  m:
    plural:
      nominative: τέτταρ-ες / τέσσαρ-ες
      genitive: τεττάρ-ων / τεσσάρ-ων
      dative: τέτταρ-σι(ν) / τέσσαρ-σι(ν)
      accusative: τέτταρ-ας / τέσσαρ-ας
  f:
    plural:
      nominative: τέτταρ-ες / τέσσαρ-ες
      genitive: τεττάρ-ων / τεσσάρ-ων
      dative: τέτταρ-σι(ν) / τέσσαρ-σι(ν)
      accusative: τέτταρ-ας / τέσσαρ-ας
  n:
    plural:
      nominative: τέτταρ-α / τέσσαρ-α
      genitive: τεττάρ-ων / τεσσάρ-ων
      dative: τέτταρ-σι(ν) / τέσσαρ-σι(ν)
      accusative: τέτταρ-α / τέσσαρ-α

πρᾶος:
  m:
    plural:
      genitive: πρά-ων / πρα-έων / πρᾴ-ων / πρᾳ-έων
      dative: πρά-οις / πρα-έσι(ν) / πρᾴ-οις / πρᾳ-έσι(ν)
  f:
    singular:
      nominative: πρα-εῖα / πρᾳ-εῖα
      genitive: πρα-είας / πρᾳ-είας
      dative: πρα-είᾳ / πρᾳ-είᾳ
      accusative: πρα-εῖαν / πρᾳ-εῖαν
      vocative: πρα-εῖα / πρᾳ-εῖα
    plural:
      nominative: πρα-εῖαι / πρᾳ-εῖαι
      genitive: πρα-ειῶν / πρᾳ-ειῶν
      dative: πρα-είαις / πρᾳ-είαις
      accusative: πρα-είας / πρᾳ-είας
      vocative: πρα-εῖαι / πρᾳ-εῖαι
  n:
    plural:
      nominative: πρᾶ-α / πρα-έα / πρᾷ-α / πρᾳ-έα
      genitive: πρά-ων / πρα-έων / πρᾴ-ων / πρᾳ-έων
      dative: πρά-οις / πρα-έσι(ν) / πρᾴ-οις / πρᾳ-έσι(ν)
      accusative: πρᾶ-α / πρα-έα / πρᾷ-α / πρᾳ-έα
      vocative: πρᾶ-α / πρα-έα / πρᾷ-α / πρᾳ-έα

ἥμισυς:
  m:
    singular:
      genitive: ἡμίσ-εος / ἡμίσ-ους
    plural:
      genitive: ἡμίσ-εων / ἡμισ-έων
  n:
    singular:
      genitive: ἡμίσ-εος / ἡμίσ-ους
    plural:
      nominative: ἡμίσ-εα / ἡμίσ-η
      genitive: ἡμίσ-εων / ἡμισ-έων
      accusative: ἡμίσ-εα / ἡμίσ-η

πάμπολυς:
  m:
    singular: [πάμπολ-υς, παμπόλλ-ου, παμπόλλ-ῳ, πάμπολ-υν]
    plural: [πάμπολλ-οι, παμπόλλ-ων, παμπόλλ-οις, παμπόλλ-ους]
  f:
    singular: [παμπόλλ-η, παμπόλλ-ης, παμπόλλ-ῃ, παμπόλλ-ην]
    plural: [πάμπολλ-αι, παμπόλλ-ων, παμπόλλ-αις, παμπόλλ-ας]
  n:
    singular: [πάμπολ-υ, παμπόλλ-ου, παμπόλλ-ῳ, πάμπολ-υ]
    plural: [πάμπολλ-α, παμπόλλ-ων, παμπόλλ-οις, πάμπολλ-α]

χαρίεις:
  n:
    singular:
      nominative: χαρί-εν / χάρι-εν
      accusative: χαρί-εν / χάρι-εν

μάκαρ:
  f:
    singular: [μάκαιρ-α / μάκαρ, μακαίρ-ας, μακαίρ-ᾳ, μάκαιρ-αν, μάκαιρ-α]
    plural: [μάκαιρ-αι, μακαιρ-ῶν, μακαίρ-αις, μακαίρ-ας, μάκαιρ-αι]

σῶς:
  m:
    singular:
      nominative: σῶ-ς
      accusative: σῶ-ν
    plural:
      nominative: σῷ
      accusative: σῶ-ς
  f:
    singular:
      nominative: σῶ-ς
      accusative: σῶ-ν
    plural:
      nominative: σῷ
      accusative: σῶ-ς
  n:
    singular:
      nominative: σῶ-ν
      accusative: σῶ-ν
    plural:
      nominative: σᾶ
      accusative: σᾶ

δῖος:
  f:
    singular:
      nominative: δῖ-α / δί-α
      accusative: δῖ-αν / δί-αν
      vocative: δῖ-α / δί-α

πλέως:
  f:
    singular: [πλέ-α, πλέ-ας, πλέ-ᾳ, πλέ-αν, πλέ-α]
    plural: [πλέ-αι, πλέ-ων, πλέ-αις, πλέ-ας, πλέ-αι]

ἀγήρως:
  m:
    singular: [ἀγήρ-ως, ἀγήρ-ω, ἀγήρ-ῳ, ἀγήρ-ων / ἀγήρ-ω, ἀγήρ-ως]
    plural: [ἀγήρ-ῳ, ἀγήρ-ων, ἀγήρ-ῳς, ἀγήρ-ως, ἀγήρ-ῳ]
  f:
    singular: [ἀγήρ-ως, ἀγήρ-ω, ἀγήρ-ῳ, ἀγήρ-ων / ἀγήρ-ω, ἀγήρ-ως]
    plural: [ἀγήρ-ῳ, ἀγήρ-ων, ἀγήρ-ῳς, ἀγήρ-ως, ἀγήρ-ῳ]
  n:
    singular: [ἀγήρ-ων, ἀγήρ-ω, ἀγήρ-ῳ, ἀγήρ-ων, ἀγήρ-ων]
    plural: [ἀγήρ-ω, ἀγήρ-ων, ἀγήρ-ῳς, ἀγήρ-ω, ἀγήρ-ω]

χίλιοι: # περὶ χιλιῶν, of drachmas
  f:
    plural:
      genitive: χῑλί-ων / χῑλι-ῶν

πονηρός:
  m:
    singular:
      vocative: πονηρ-έ / πόνηρ-ε

μοχθηρός:
  m:
    singular:
      vocative: μοχθηρ-έ / μόχθηρ-ε

ἔρημος:
  f:
    plural:
      nominative: ἔρημ-οι / ἐρῆμ-οι / ἔρημ-αι / ἐρῆμ-αι
      vocative: ἔρημ-οι / ἐρῆμ-οι / ἔρημ-αι / ἐρῆμ-αι

αὐτοκράτωρ:
  m:
    singular:
      vocative: αὐτοκράτορ / αὐτόκρατορ
  f:
    singular:
      vocative: αὐτοκράτορ / αὐτόκρατορ

πίων:
  f:
    singular:
      nominative: πί-ων / πίειρ-α
      genitive: πί-ονος / πιείρ-ας
      dative: πί-ονι / πιείρ-ᾳ
      accusative: πί-ονα / πίειρ-αν
      vocative: πῖ-ον / πίειρ-α
    plural:
      nominative: πί-ονες / πίειρ-αι
      genitive: πι-όνων / πιειρ-ῶν
      dative: πί-οσι(ν) / πιείρ-αις
      accusative: πί-ονας / πιείρ-ας
      vocative: πί-ονες / πίειρ-αι

ἀνάπλεως:
  f:
    singular:
      nominative: ἀναπλέ-α / ἀνάπλε-ως
