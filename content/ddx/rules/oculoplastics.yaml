blepharitis:
  frequency: common
  usualCourse: [bilateral, gradual]
  hallmark: [lash-crusts]
  typical: [gritty, dryness, itching, worse-on-waking, lid-telangiectasia]
  occasional: [red-eye, lash-loss, recurrent, lid-swelling, short-breakup, tearing, collarettes]

blepharospasm:
  frequency: uncommon
  usualCourse: [bilateral, gradual]
  hallmark: [lid-spasm]
  typical: [photophobia, over-50]
  occasional: [dryness, gritty]

carotid-cavernous-fistula:
  frequency: rare
  usualCourse: [unilateral, sudden, days, gradual]
  possibleCourse: [bilateral]
  hallmark: [corkscrew-vessels, bruit]
  typical: [proptosis, chemosis, pulsatile-tinnitus, high-iop, head-trauma]
  occasional:
    [
      diplopia,
      limited-abduction,
      dilated-veins,
      headache,
      lid-swelling,
      blurred-vision,
      pain,
      horizontal-diplopia,
      vertical-diplopia,
    ]

chalazion-and-hordeolum:
  frequency: common
  usualCourse: [unilateral, days, gradual]
  hallmark: [lid-lump]
  typical: [tender-red-lid, plugged-glands]
  occasional: [recurrent, facial-flushing, pain]

dacryocystitis:
  frequency: uncommon
  usualCourse: [unilateral, days]
  hallmark: [sac-swelling]
  typical: [punctal-reflux, tearing, purulent-discharge, pain]
  occasional: [fever, tender-red-lid, recurrent]

demodex-blepharitis:
  frequency: common
  usualCourse: [bilateral, gradual]
  hallmark: [collarettes]
  typical: [itching]
  occasional: [lash-loss, gritty, dryness, lid-telangiectasia, inturned-lashes, over-50, recurrent, red-eye]

ectropion:
  frequency: common
  usualCourse: [unilateral, bilateral, gradual]
  hallmark: [everted-lid]
  typical: [tearing, over-50]
  occasional: [red-eye, gritty, punctate-staining, lagophthalmos, facial-weakness]

entropion-and-trichiasis:
  frequency: common
  usualCourse: [unilateral, bilateral, gradual]
  hallmark: [inturned-lashes]
  typical: [gritty, tearing, punctate-staining, red-eye, over-50]
  occasional: [epithelial-defect, conjunctival-scarring, pain]

floppy-eyelid-syndrome:
  frequency: uncommon
  usualCourse: [unilateral, bilateral, gradual]
  hallmark: [lax-upper-lid]
  typical: [sleep-apnea, obesity, papillae, worse-on-waking, mucous-discharge]
  occasional: [red-eye, gritty, ptosis, punctate-staining]

idiopathic-orbital-inflammation:
  frequency: uncommon
  usualCourse: [unilateral, days]
  possibleCourse: [sudden]
  typical: [movement-pain, proptosis, tender-red-lid, diplopia, limited-movement, chemosis, severe-pain]
  occasional:
    [
      red-eye,
      ptosis,
      recurrent,
      blurred-vision,
      horizontal-diplopia,
      vertical-diplopia,
      limited-abduction,
      limited-adduction,
      limited-upgaze,
    ]

nasolacrimal-duct-obstruction:
  frequency: common
  usualCourse: [unilateral, gradual]
  possibleCourse: [bilateral]
  hallmark: [tearing, punctal-reflux]
  occasional: [purulent-discharge, mucous-discharge, lash-crusts, child, newborn, over-50, sac-swelling]

orbital-cellulitis:
  frequency: uncommon
  usualCourse: [unilateral, days]
  possibleCourse: [sudden]
  hallmark: [proptosis, movement-pain]
  typical: [limited-movement, tender-red-lid, fever, sinusitis, chemosis, diplopia, red-eye]
  occasional:
    [
      blurred-vision,
      rapd,
      color-loss,
      headache,
      child,
      ptosis,
      high-iop,
      tense-orbit,
      severe-pain,
      horizontal-diplopia,
      vertical-diplopia,
      limited-abduction,
      limited-adduction,
      limited-upgaze,
      severe-vision-loss,
    ]

preseptal-cellulitis:
  frequency: common
  usualCourse: [unilateral, days]
  hallmark: [tender-red-lid]
  typical: [child]
  occasional: [fever, pain, sinusitis, lid-lump, lid-wound, recent-cold]

ptosis:
  frequency: common
  usualCourse: [unilateral, bilateral, gradual]
  hallmark: [ptosis]
  typical: [over-50]
  occasional: [contact-lens, pseudophakia, head-posture, child]

rhino-orbital-mucormycosis:
  frequency: rare
  usualCourse: [unilateral, days]
  possibleCourse: [sudden]
  hallmark: [black-eschar]
  typical:
    [multiple-palsies, diabetes, immunosuppression, sinusitis, proptosis, facial-numbness, severe-vision-loss, pain]
  occasional:
    [
      fever,
      headache,
      lid-swelling,
      ptosis,
      chemosis,
      rapd,
      diplopia,
      horizontal-diplopia,
      vertical-diplopia,
      limited-abduction,
      limited-adduction,
      limited-upgaze,
      severe-pain,
    ]

thyroid-eye-disease:
  frequency: common
  usualCourse: [bilateral, gradual]
  possibleCourse: [unilateral]
  hallmark: [lid-retraction, proptosis, thyroid-disease]
  typical: [limited-upgaze, vertical-diplopia, lid-swelling]
  occasional:
    [
      chemosis,
      red-eye,
      lagophthalmos,
      gritty,
      tearing,
      movement-pain,
      color-loss,
      rapd,
      esodeviation,
      hypertropia,
      limited-abduction,
      high-iop,
      dryness,
      horizontal-diplopia,
      blurred-vision,
    ]
