# The mean percentage of a lemma's tokens in each slot, estimated from word frequencies in
# OpenSubtitles and wordfreq. Slots that are always spelled alike (θα γράψω, να γράψω) share their
# word's frequency in assumed ratios. Verb slots omit the voice. Pronouns, articles, degrees and
# declined participles use the adjective shares; εγώ and εσύ use the noun shares.

noun:
  acc.sg: 34.8
  nom.sg: 28.4
  acc.pl: 12.3
  gen.sg: 11
  nom.pl: 9.52
  gen.pl: 3.41
  voc.sg: 0.458
  voc.pl: 0.0544

adjective:
  acc.sg.f: 14.4
  nom.sg.f: 11.9
  acc.sg.n: 10.1
  acc.sg.m: 9.89
  nom.sg.m: 9.52
  nom.sg.n: 7.86
  acc.pl.n: 7.38
  nom.pl.n: 5.74
  gen.sg.f: 4.58
  acc.pl.f: 4.02
  nom.pl.f: 3.12
  nom.pl.m: 2.92
  acc.pl.m: 1.93
  gen.sg.m: 1.69
  gen.sg.n: 1.46
  gen.pl.f: 0.973
  gen.pl.m: 0.97
  gen.pl.n: 0.968
  voc.sg.m: 0.379
  voc.sg.f: 0.0689
  voc.sg.n: 0.0447
  voc.pl.n: 0.0321
  voc.pl.f: 0.0175
  voc.pl.m: 0.0162

verb:
  pres.ind.3.sg: 17.9
  aor.ind.3.sg: 10.1
  pres.ind.3.pl: 6.83
  pres.ind.1.sg: 5.94
  aor.subj.3.sg: 5.93
  pres.ind.2.sg: 5
  aor.subj.1.sg: 3.99
  aor.ind.1.sg: 2.77
  aor.subj.2.sg: 2.73
  fut.ind.3.sg: 2.54
  pres.subj.3.sg: 2.33
  aor.ind.3.pl: 2.3
  aor.subj.1.pl: 2.02
  aor.subj.3.pl: 1.77
  impf.ind.3.sg: 1.76
  fut.ind.1.sg: 1.71
  aor.ind.2.sg: 1.68
  pres.ind.1.pl: 1.65
  aor.imp.2.sg: 1.59
  fut.ind.2.sg: 1.17
  pres.ind.2.pl: 1.15
  perf.ind.3.sg: 1.02
  aor.imp.2.pl: 0.965
  pres.ptcp: 0.914
  pres.subj.3.pl: 0.888
  fut.ind.1.pl: 0.867
  aor.subj.2.pl: 0.856
  pres.subj.1.sg: 0.772
  fut.ind.3.pl: 0.758
  impf.ind.1.sg: 0.742
  aor.ind.1.pl: 0.721
  pres.subj.2.sg: 0.649
  pres.imp.2.sg: 0.649
  futcont.ind.3.sg: 0.537
  pres.cond.3.sg: 0.529
  perf.ind.1.sg: 0.504
  impf.ind.3.pl: 0.485
  plup.ind.3.sg: 0.424
  aor.ind.2.pl: 0.408
  perf.ind.3.pl: 0.379
  fut.ind.2.pl: 0.367
  perf.ind.2.sg: 0.327
  impf.ind.2.sg: 0.297
  impf.ind.1.pl: 0.23
  pres.cond.1.sg: 0.223
  pres.subj.1.pl: 0.215
  plup.ind.1.sg: 0.21
  futcont.ind.3.pl: 0.205
  futcont.ind.1.sg: 0.178
  perf.ind.1.pl: 0.176
  plup.ind.3.pl: 0.158
  futcont.ind.2.sg: 0.15
  pres.subj.2.pl: 0.149
  pres.cond.3.pl: 0.146
  plup.ind.2.sg: 0.136
  perf.ind.2.pl: 0.126
  pres.cond.2.sg: 0.0892
  plup.ind.1.pl: 0.0734
  pres.cond.1.pl: 0.069
  impf.ind.2.pl: 0.068
  plup.ind.2.pl: 0.0525
  perf.subj.3.sg: 0.0508
  futcont.ind.1.pl: 0.0496
  perf.cond.3.sg: 0.0424
  futcont.ind.2.pl: 0.0344
  futperf.ind.3.sg: 0.0254
  perf.subj.1.sg: 0.0252
  pres.imp.2.pl: 0.0229
  perf.cond.1.sg: 0.021
  pres.cond.2.pl: 0.0204
  perf.subj.3.pl: 0.0189
  perf.subj.2.sg: 0.0164
  perf.cond.3.pl: 0.0158
  perf.ptcp: 0.0151
  perf.cond.2.sg: 0.0136
  futperf.ind.1.sg: 0.0126
  futperf.ind.3.pl: 0.00946
  perf.subj.1.pl: 0.00881
  futperf.ind.2.sg: 0.00818
  perf.cond.1.pl: 0.00734
  perf.subj.2.pl: 0.00629
  perf.cond.2.pl: 0.00525
  futperf.ind.1.pl: 0.00441
  futperf.ind.2.pl: 0.00315

# Assumed multipliers of the shares above.
factors:
  comparative: 0.05
  superlative: 0.01
  participle: 0.01
  weak: 3
  weakNominative: 0.01
