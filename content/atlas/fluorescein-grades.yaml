updated: '2027-01-09'
modality: fluorescein
region: cornea
eye: OD
tags: [dry eye, staining, grading]
conditionIds: [dry-eye-disease]
calculatorIds: [dryEye]
items:
  - id: plate-corneal-staining-0
    title: Corneal staining, grade 0
    summary: A normal cornea with fluorescein in cobalt-blue light. Oxford grade 0 allows at most one dot.
    aliases: [Oxford grade 0, normal fluorescein staining, no corneal staining]
    tags: [normal, dry eye, staining, grading]
    lookAlikeIds: [plate-corneal-staining-1, plate-tear-breakup]
    nextGradeId: plate-corneal-staining-1
    body: |
      - Healthy epithelium takes up almost no dye. Only the tear film and its meniscus glow.
      - Read the cornea 1 to 3 minutes after a small drop. Too much dye hides faint dots.
      - A clear cornea does not rule out dry eye. Check break-up time and conjunctival staining too.

  - id: plate-corneal-staining-1
    title: Corneal staining, grade 1
    summary: Minimal staining. Oxford grade 1 runs from 2 dots to about the 10 shown, which are drawn larger than life.
    aliases: [Oxford grade 1, Oxford grade I, minimal corneal staining]
    lookAlikeIds: [plate-corneal-staining-0, plate-corneal-staining-2]
    normalPlateId: plate-corneal-staining-0
    nextGradeId: plate-corneal-staining-2
    body: |
      - Count the dots at this grade, because the diagnostic cut-off of more than 5 corneal spots falls inside it.
      - Ask for a blink. Stained cells stay in place, while debris in the tear film moves.
      - A few inferior dots are common in healthy eyes and in contact lens wearers.

  - id: plate-corneal-staining-2
    title: Corneal staining, grade 2
    summary: Mild staining. Oxford grade 2 runs from 11 dots to about the 32 shown, which are drawn larger than life.
    aliases: [Oxford grade 2, Oxford grade II, mild corneal staining]
    lookAlikeIds: [plate-corneal-staining-1, plate-corneal-staining-3]
    normalPlateId: plate-corneal-staining-0
    nextGradeId: plate-corneal-staining-3
    body: |
      - From grade 1 on, each step holds about three times as many dots as the last. Match the overall density instead of counting.
      - Grade 2 is above the cut-off of 5 corneal spots, so with symptoms it supports a diagnosis of dry eye.

  - id: plate-corneal-staining-3
    title: Corneal staining, grade 3
    summary: Moderate staining. Oxford grade 3 runs from 33 dots to about the 100 shown, which are drawn larger than life.
    aliases: [Oxford grade 3, Oxford grade III, moderate corneal staining]
    lookAlikeIds: [plate-corneal-staining-2, plate-corneal-staining-4]
    normalPlateId: plate-corneal-staining-0
    nextGradeId: plate-corneal-staining-4
    body: |
      - Lift the upper lid and grade the whole cornea. Dry eye usually spares the part that the lid covers.
      - Add the grades of the nasal and temporal conjunctiva to the corneal grade for an Oxford total out of 15.

  - id: plate-corneal-staining-4
    title: Corneal staining, grade 4
    summary: Marked staining. Oxford grade 4 runs from 101 dots to about the 316 shown, which are drawn larger than life.
    aliases: [Oxford grade 4, Oxford grade IV, marked corneal staining]
    lookAlikeIds: [plate-corneal-staining-3, plate-corneal-staining-5]
    normalPlateId: plate-corneal-staining-0
    nextGradeId: plate-corneal-staining-5
    body: |
      - Central staining blurs vision and distorts keratometry. Treat the surface before measuring for cataract or refractive surgery.
      - Staining this dense calls for a search for Sjögren syndrome, exposure and toxicity from preserved drops.

  - id: plate-corneal-staining-5
    title: Corneal staining, grade 5
    summary: Severe staining. Oxford grade 5 is anything denser than about 316 dots; here they merge into patches.
    aliases: [Oxford grade 5, Oxford grade V, severe corneal staining, confluent staining]
    conditionIds: [dry-eye-disease, sjogren-syndrome]
    lookAlikeIds: [plate-corneal-staining-4, plate-corneal-abrasion]
    normalPlateId: plate-corneal-staining-0
    body: |
      - Confluent dots keep a granular texture. A solid, sharp-edged patch is an epithelial defect and needs prompt treatment.
      - Look in white light for filaments, an infiltrate and stromal thinning.
      - Severe staining with little discomfort suggests neurotrophic keratitis. Test corneal sensation before any anesthetic.
