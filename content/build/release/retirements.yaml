# Released identifiers that were removed on purpose, each with its reason. The app archives their
# cards. Never give a retired identifier to another word or cell.

# For example: `grc-example: a misspelling of grc-other`
lemmaIds: {}

# For example: `modern:voc.sg.n.sup: not in use`
slotCodes: {}
