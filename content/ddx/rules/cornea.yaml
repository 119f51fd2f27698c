acanthamoeba-keratitis:
  frequency: rare
  usualCourse: [unilateral, days, gradual]
  hallmark: [ring-infiltrate, water-exposure, severe-pain, contact-lens]
  typical: [pseudodendrite, photophobia, red-eye, blurred-vision]
  occasional: [punctate-staining, epithelial-defect, tearing, numb-cornea, hypopyon, ciliary-flush]

bacterial-keratitis:
  frequency: common
  usualCourse: [unilateral, days]
  possibleCourse: [sudden]
  hallmark: [infiltrate]
  typical:
    [
      epithelial-defect,
      contact-lens,
      pain,
      ciliary-flush,
      photophobia,
      blurred-vision,
      purulent-discharge,
      cells,
      hypopyon,
    ]
  occasional:
    [
      severe-pain,
      corneal-edema,
      lid-swelling,
      scratch,
      water-exposure,
      plant-injury,
      corneal-graft,
      gritty,
      tearing,
      peripheral-infiltrate,
      ring-infiltrate,
      severe-vision-loss,
    ]

band-keratopathy:
  frequency: uncommon
  usualCourse: [unilateral, bilateral, gradual]
  hallmark: [calcium-band]
  typical: [gritty, blurred-vision]
  occasional: [glare, juvenile-arthritis, epithelial-defect]

corneal-graft-rejection:
  frequency: uncommon
  usualCourse: [unilateral, days]
  hallmark: [corneal-graft, rejection-line]
  typical: [keratic-precipitates, corneal-edema, blurred-vision, ciliary-flush, photophobia]
  occasional: [cells, subepithelial-infiltrates, pain, corneal-vessels]

dry-eye-disease:
  frequency: common
  usualCourse: [bilateral, gradual]
  hallmark: [dryness, short-breakup]
  typical: [low-tear-volume, punctate-staining, gritty, fluctuating-vision, worse-late-in-day]
  occasional:
    [
      red-eye,
      tearing,
      photophobia,
      eye-strain,
      filaments,
      mucous-discharge,
      itching,
      contact-lens,
      refractive-surgery,
      over-50,
      pain,
    ]

epithelial-basement-membrane-dystrophy:
  frequency: common
  usualCourse: [bilateral, gradual]
  possibleCourse: [unilateral]
  hallmark: [map-dot-lines]
  typical: [blurred-vision, irregular-astigmatism]
  occasional: [monocular-diplopia, worse-on-waking, gritty, recurrent, short-breakup, fluctuating-vision]

exposure-keratopathy:
  frequency: uncommon
  usualCourse: [unilateral, bilateral, days, gradual]
  hallmark: [lagophthalmos]
  typical: [punctate-staining, dryness, gritty, worse-on-waking, red-eye]
  occasional: [facial-weakness, proptosis, epithelial-defect, tearing, lid-retraction, thyroid-disease, pain]

fuchs-endothelial-dystrophy:
  frequency: uncommon
  usualCourse: [bilateral, gradual]
  hallmark: [guttae]
  typical: [corneal-edema, worse-on-waking, blurred-vision, glare, over-50]
  occasional: [halos, pain, family-history, pseudophakia]

fungal-keratitis:
  frequency: rare
  usualCourse: [unilateral, days, gradual]
  hallmark: [feathery-infiltrate, plant-injury]
  typical: [infiltrate, hypopyon, pain, red-eye, blurred-vision, epithelial-defect]
  occasional:
    [steroid-use, contact-lens, photophobia, immunosuppression, severe-pain, severe-vision-loss, ciliary-flush]

herpes-simplex-keratitis:
  frequency: common
  usualCourse: [unilateral, days]
  hallmark: [dendrite]
  typical: [numb-cornea, recurrent, red-eye, photophobia, pain, tearing, blurred-vision]
  occasional:
    [
      lid-vesicles,
      epithelial-defect,
      corneal-edema,
      keratic-precipitates,
      infiltrate,
      corneal-vessels,
      high-iop,
      steroid-use,
      gritty,
      follicles,
      transillumination,
      cells,
      ciliary-flush,
    ]

herpes-zoster-ophthalmicus:
  frequency: uncommon
  usualCourse: [unilateral, days]
  hallmark: [dermatomal-rash]
  typical: [pseudodendrite, pain, red-eye, lid-swelling, over-50, numb-cornea]
  occasional:
    [
      headache,
      cells,
      high-iop,
      fever,
      immunosuppression,
      photophobia,
      transillumination,
      keratic-precipitates,
      scalp-tenderness,
      blurred-vision,
      severe-pain,
    ]

keratoconus:
  frequency: uncommon
  usualCourse: [bilateral, gradual]
  possibleCourse: [unilateral]
  hallmark: [conical-cornea, irregular-astigmatism]
  typical: [young-adult, blurred-vision, monocular-diplopia, myopic-shift, atopy]
  occasional: [glare, halos, itching, pinhole-improves, corneal-edema, family-history, distance-blur]

marginal-keratitis:
  frequency: common
  usualCourse: [unilateral, days]
  possibleCourse: [bilateral]
  hallmark: [peripheral-infiltrate]
  typical: [lash-crusts, sectoral-redness, gritty]
  occasional: [pain, photophobia, recurrent, tearing, lid-telangiectasia]

meibomian-gland-dysfunction:
  frequency: common
  usualCourse: [bilateral, gradual]
  hallmark: [plugged-glands]
  typical: [short-breakup, dryness, gritty, fluctuating-vision, lid-telangiectasia]
  occasional: [worse-on-waking, red-eye, punctate-staining, tearing, lid-lump, facial-flushing]

neuropathic-corneal-pain:
  frequency: rare
  usualCourse: [bilateral, gradual]
  possibleCourse: [unilateral]
  typical: [severe-pain, dryness, photophobia, refractive-surgery]
  occasional: [gritty, normal-fundus]

neurotrophic-keratitis:
  frequency: rare
  usualCourse: [unilateral, gradual]
  possibleCourse: [days]
  hallmark: [numb-cornea]
  typical: [epithelial-defect, punctate-staining, blurred-vision]
  occasional: [red-eye, diabetes, facial-numbness, corneal-vessels]

ocular-rosacea:
  frequency: common
  usualCourse: [bilateral, gradual]
  hallmark: [facial-flushing, lid-telangiectasia]
  typical: [plugged-glands, dryness, red-eye, gritty]
  occasional: [corneal-vessels, lid-lump, recurrent, peripheral-infiltrate, photophobia, short-breakup]

peripheral-ulcerative-keratitis:
  frequency: rare
  usualCourse: [unilateral, days, gradual]
  possibleCourse: [bilateral]
  hallmark: [peripheral-thinning]
  typical: [autoimmune-disease, peripheral-infiltrate, epithelial-defect, pain, red-eye]
  occasional: [violet-sclera, severe-pain, photophobia, blurred-vision, seidel-positive]

photokeratitis:
  frequency: uncommon
  usualCourse: [bilateral, sudden]
  hallmark: [uv-exposure]
  typical: [punctate-staining, severe-pain, photophobia, tearing, gritty, red-eye]
  occasional: [lid-spasm, blurred-vision, lid-swelling]

recurrent-corneal-erosion:
  frequency: common
  usualCourse: [unilateral, sudden]
  hallmark: [worse-on-waking, recurrent]
  typical: [map-dot-lines, epithelial-defect, old-trauma, pain, tearing, gritty, photophobia]
  occasional: [red-eye, severe-pain, blurred-vision, scratch]

sjogren-syndrome:
  frequency: uncommon
  usualCourse: [bilateral, gradual]
  hallmark: [dry-mouth, low-tear-volume]
  typical: [dryness, gritty, punctate-staining, filaments, autoimmune-disease]
  occasional: [short-breakup, mucous-discharge, photophobia, red-eye, fluctuating-vision]

stromal-corneal-dystrophies:
  frequency: rare
  usualCourse: [bilateral, gradual]
  hallmark: [stromal-deposits]
  typical: [family-history, blurred-vision, glare]
  occasional: [recurrent, pain, photophobia]
