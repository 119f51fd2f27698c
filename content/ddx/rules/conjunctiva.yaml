allergic-conjunctivitis:
  frequency: common
  usualCourse: [bilateral, sudden, days]
  possibleCourse: [gradual]
  hallmark: [itching, red-eye]
  typical: [papillae, chemosis, watery-discharge, atopy, lid-swelling]
  occasional: [mucous-discharge, recurrent]

bacterial-conjunctivitis:
  frequency: common
  usualCourse: [unilateral, bilateral, days]
  hallmark: [purulent-discharge, red-eye]
  typical: [papillae, gritty, worse-on-waking]
  occasional: [lash-crusts, lid-swelling, chemosis, child]

chlamydial-conjunctivitis-and-trachoma:
  frequency: uncommon
  usualCourse: [unilateral, gradual]
  possibleCourse: [bilateral, days]
  hallmark: [follicles]
  typical: [sti-risk, purulent-discharge, red-eye, preauricular-node, young-adult]
  occasional:
    [corneal-vessels, conjunctival-scarring, inturned-lashes, subepithelial-infiltrates, mucous-discharge, gritty]

episcleritis:
  frequency: common
  usualCourse: [unilateral, sudden, days]
  possibleCourse: [bilateral]
  hallmark: [blanching, sectoral-redness, red-eye]
  typical: [recurrent]
  occasional: [pain, gritty, tearing, young-adult, autoimmune-disease]

giant-papillary-conjunctivitis:
  frequency: uncommon
  usualCourse: [bilateral, gradual]
  possibleCourse: [unilateral]
  hallmark: [giant-papillae, contact-lens]
  typical: [itching, mucous-discharge, gritty]
  occasional: [red-eye, ptosis, fluctuating-vision]

gonococcal-conjunctivitis:
  frequency: rare
  usualCourse: [unilateral, bilateral, sudden, days]
  hallmark: [copious-pus]
  typical: [sti-risk, chemosis, lid-swelling, red-eye, preauricular-node, pain]
  occasional: [peripheral-thinning, infiltrate, papillae, young-adult, pseudomembrane, blurred-vision, severe-pain]

mucous-membrane-pemphigoid:
  frequency: rare
  usualCourse: [bilateral, gradual]
  hallmark: [conjunctival-scarring]
  typical: [inturned-lashes, red-eye, dryness, mucosal-ulcers, over-50]
  occasional: [corneal-vessels, gritty, low-tear-volume, recurrent]

pterygium-and-pinguecula:
  frequency: common
  usualCourse: [unilateral, bilateral, gradual]
  hallmark: [wing-growth]
  typical: [sectoral-redness, gritty]
  occasional: [irregular-astigmatism, dryness, blurred-vision, uv-exposure]

scleritis:
  frequency: uncommon
  usualCourse: [unilateral, days, gradual]
  possibleCourse: [bilateral]
  hallmark: [violet-sclera, severe-pain]
  typical: [autoimmune-disease, sectoral-redness]
  occasional:
    [
      movement-pain,
      photophobia,
      tearing,
      headache,
      peripheral-thinning,
      blurred-vision,
      serous-detachment,
      recurrent,
      cells,
    ]

stevens-johnson-syndrome:
  frequency: rare
  usualCourse: [bilateral, days]
  possibleCourse: [sudden]
  hallmark: [skin-rash, mucosal-ulcers]
  typical: [pseudomembrane, fever, red-eye, epithelial-defect, conjunctival-scarring]
  occasional: [pain, photophobia, purulent-discharge, lid-swelling, dryness, topiramate, severe-pain]

subconjunctival-hemorrhage:
  frequency: common
  usualCourse: [unilateral, sudden]
  hallmark: [subconjunctival-blood, red-eye]
  occasional: [sectoral-redness, vascular-risk, blunt-trauma, scratch]

vernal-and-atopic-keratoconjunctivitis:
  frequency: uncommon
  usualCourse: [bilateral, gradual]
  possibleCourse: [days]
  hallmark: [limbal-dots, giant-papillae, itching]
  typical: [atopy, mucous-discharge, photophobia, red-eye, child, recurrent]
  occasional: [epithelial-defect, punctate-staining, corneal-vessels, tearing, young-adult, ptosis]

viral-conjunctivitis:
  frequency: common
  usualCourse: [unilateral, bilateral, days]
  hallmark: [follicles, preauricular-node, red-eye]
  typical: [watery-discharge, recent-cold, gritty, subepithelial-infiltrates]
  occasional: [pseudomembrane, lid-swelling, chemosis, itching, photophobia, subconjunctival-blood, fever]
