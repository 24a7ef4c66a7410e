# The mean percentage of a lemma's tokens in each slot, estimated from word frequencies in
# OpenSubtitles and wordfreq. Slots that are always spelled alike (θα γράψω, να γράψω) share their
# word's frequency in assumed ratios. Verb slots omit the voice. Pronouns, articles, degrees and
# declined participles use the adjective shares; εγώ and εσύ use the noun shares.

noun:
  acc.sg: 34.9
  nom.sg: 28.4
  acc.pl: 12.2
  gen.sg: 11.2
  nom.pl: 9.42
  gen.pl: 3.37
  voc.sg: 0.461
  voc.pl: 0.0538

adjective:
  acc.sg.f: 14.5
  nom.sg.f: 11.9
  acc.sg.n: 10.1
  acc.sg.m: 9.85
  nom.sg.m: 9.24
  nom.sg.n: 7.85
  acc.pl.n: 7.35
  nom.pl.n: 5.71
  gen.sg.f: 4.58
  acc.pl.f: 4.01
  nom.pl.f: 3.12
  nom.pl.m: 2.79
  acc.pl.m: 1.96
  gen.sg.m: 1.81
  gen.sg.n: 1.58
  gen.pl.f: 1.04
  gen.pl.m: 1.04
  gen.pl.n: 1.04
  voc.sg.m: 0.366
  voc.sg.f: 0.0689
  voc.sg.n: 0.0447
  voc.pl.n: 0.032
  voc.pl.f: 0.0175
  voc.pl.m: 0.0157

verb:
  pres.ind.3.sg: 17
  aor.ind.3.sg: 11.1
  pres.ind.3.pl: 6.38
  aor.subj.3.sg: 6.35
  pres.ind.1.sg: 5.54
  pres.ind.2.sg: 4.61
  aor.subj.1.sg: 4
  aor.ind.1.sg: 2.93
  aor.subj.2.sg: 2.76
  fut.ind.3.sg: 2.72
  aor.ind.3.pl: 2.55
  pres.subj.3.sg: 2.21
  aor.subj.1.pl: 2.11
  aor.subj.3.pl: 1.83
  aor.imp.2.sg: 1.8
  impf.ind.3.sg: 1.73
  fut.ind.1.sg: 1.72
  aor.ind.2.sg: 1.71
  pres.ind.1.pl: 1.54
  fut.ind.2.sg: 1.18
  perf.ind.3.sg: 1.09
  pres.ind.2.pl: 1.06
  aor.imp.2.pl: 1
  aor.subj.2.pl: 0.905
  fut.ind.1.pl: 0.902
  pres.ptcp: 0.836
  pres.subj.3.pl: 0.829
  fut.ind.3.pl: 0.784
  pres.subj.1.sg: 0.72
  impf.ind.1.sg: 0.719
  aor.ind.1.pl: 0.715
  pres.imp.2.sg: 0.644
  pres.subj.2.sg: 0.599
  perf.ind.1.sg: 0.539
  pres.cond.3.sg: 0.519
  futcont.ind.3.sg: 0.51
  impf.ind.3.pl: 0.491
  plup.ind.3.sg: 0.453
  perf.ind.3.pl: 0.405
  aor.ind.2.pl: 0.403
  fut.ind.2.pl: 0.388
  perf.ind.2.sg: 0.351
  impf.ind.2.sg: 0.28
  plup.ind.1.sg: 0.225
  pres.cond.1.sg: 0.216
  impf.ind.1.pl: 0.21
  pres.subj.1.pl: 0.2
  futcont.ind.3.pl: 0.191
  perf.ind.1.pl: 0.189
  plup.ind.3.pl: 0.169
  futcont.ind.1.sg: 0.166
  pres.cond.3.pl: 0.147
  plup.ind.2.sg: 0.146
  futcont.ind.2.sg: 0.138
  pres.subj.2.pl: 0.138
  perf.ind.2.pl: 0.135
  pres.cond.2.sg: 0.0841
  plup.ind.1.pl: 0.0787
  impf.ind.2.pl: 0.0631
  pres.cond.1.pl: 0.0631
  plup.ind.2.pl: 0.0562
  perf.subj.3.sg: 0.0544
  futcont.ind.1.pl: 0.0461
  perf.cond.3.sg: 0.0453
  futcont.ind.2.pl: 0.0318
  futperf.ind.3.sg: 0.0272
  perf.subj.1.sg: 0.027
  perf.cond.1.sg: 0.0225
  pres.imp.2.pl: 0.0205
  perf.subj.3.pl: 0.0203
  pres.cond.2.pl: 0.0189
  perf.subj.2.sg: 0.0175
  perf.cond.3.pl: 0.0169
  perf.ptcp: 0.0156
  perf.cond.2.sg: 0.0146
  futperf.ind.1.sg: 0.0135
  futperf.ind.3.pl: 0.0101
  perf.subj.1.pl: 0.00944
  futperf.ind.2.sg: 0.00877
  perf.cond.1.pl: 0.00787
  perf.subj.2.pl: 0.00674
  perf.cond.2.pl: 0.00562
  futperf.ind.1.pl: 0.00472
  futperf.ind.2.pl: 0.00337

# Assumed multipliers of the shares above.
factors:
  comparative: 0.05
  superlative: 0.01
  participle: 0.01
  weak: 3
  weakNominative: 0.01
