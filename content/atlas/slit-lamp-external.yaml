updated: '2027-01-09'
modality: slitLamp
items:
  - id: plate-normal-eye
    title: Normal eye
    summary: A healthy right eye in diffuse light, with a clear cornea, a round pupil and white, quiet conjunctiva.
    aliases: [normal anterior segment, healthy eye, white and quiet eye]
    tags: [normal, anatomy]
    region: wholeEye
    eye: OD
    conditionIds: []
    lookAlikeIds: [plate-arcus, plate-pseudoexfoliation]
    body: |
      - The upper lid covers the top 1 to 2 mm of the cornea and the lower lid rests at the limbus. Sclera showing above the cornea suggests lid retraction.
      - The adult cornea is about 11.5 to 12 mm wide, which makes it a ready ruler for the pupil and for lesions.
      - Sharp iris detail and a crisp light reflex show that the cornea is clear and its surface smooth.

  - id: plate-normal-eye-dark-iris
    version: 2
    title: Normal eye with a dark iris
    summary: A healthy left eye with a dark brown iris and faint complexion-associated pigment around the limbus.
    aliases: [brown eye, complexion-associated melanosis, benign epithelial melanosis]
    tags: [normal, anatomy]
    region: wholeEye
    eye: OS
    conditionIds: []
    lookAlikeIds: [plate-arcus, plate-pterygium]
    body: |
      - Complexion-associated melanosis is flat, bilateral and densest at the limbus. Pigment that is unilateral, growing or raised needs review.
      - The pupil is hard to see against a dark iris. Light it from the side or use the red reflex to judge its size.
      - Melanin binds dilating drops, so a dark iris dilates more slowly than a light one.

  - id: plate-conjunctival-injection
    version: 2
    title: Conjunctival injection with follicles
    summary: Viral conjunctivitis with diffuse superficial redness, watery discharge and follicles on the everted lower lid.
    aliases: [pink eye, follicular conjunctivitis, conjunctival hyperemia, conjunctival hyperaemia]
    tags: [red eye, infection]
    region: conjunctiva
    eye: OD
    conditionIds: [viral-conjunctivitis, chlamydial-conjunctivitis-and-trachoma]
    lookAlikeIds: [plate-ciliary-flush, plate-subconjunctival-hemorrhage, plate-acute-angle-closure]
    normalPlateId: plate-normal-eye
    body: |
      - Conjunctival vessels are bright red, move with a cotton swab and blanch with phenylephrine 2.5%. Redness is greatest toward the fornices.
      - Follicles with watery discharge and a tender preauricular node suggest adenovirus. Follicles that last over 3 to 4 weeks suggest chlamydia, molluscum or drop toxicity.
      - Marked pain, photophobia or reduced vision is not simple conjunctivitis. Stain the cornea and examine the anterior chamber.

  - id: plate-subconjunctival-hemorrhage
    title: Subconjunctival hemorrhage
    summary: A flat sheet of blood under the temporal conjunctiva that stops at the limbus, in an otherwise quiet eye.
    aliases: [SCH, subconjunctival haemorrhage, hyposphagma, burst blood vessel]
    tags: [red eye, hemorrhage, trauma]
    region: conjunctiva
    eye: OS
    conditionIds: [subconjunctival-hemorrhage]
    lookAlikeIds: [plate-conjunctival-injection, plate-hyphema, plate-ciliary-flush]
    normalPlateId: plate-normal-eye
    body: |
      - Blood hides the vessels, whereas injection makes them more prominent. Vision is normal and the eye is not painful.
      - After trauma, a bullous or 360° hemorrhage can conceal a scleral rupture. Check vision, the pupil and chamber depth without pressing on the globe.
      - It clears in 1 to 3 weeks. Check blood pressure, and ask about anticoagulants and other bleeding if it recurs.

  - id: plate-pterygium
    title: Pterygium
    summary: A fibrovascular wing of nasal conjunctiva that extends 3 mm onto the cornea.
    aliases: [surfer's eye, pterygia]
    tags: [degeneration, red eye]
    region: conjunctiva
    eye: OD
    conditionIds: [pterygium-and-pinguecula]
    lookAlikeIds: [plate-band-keratopathy, plate-conjunctival-injection]
    normalPlateId: plate-normal-eye-dark-iris
    body: |
      - A pterygium crosses the limbus, usually on the nasal side. A pinguecula stays on the conjunctiva.
      - It flattens the horizontal meridian, so with-the-rule astigmatism can blur vision before the head reaches the pupil.
      - A gelatinous or white surface, feeder vessels or rapid growth suggests ocular surface squamous neoplasia. Send excised tissue for histology.

  - id: plate-lissamine-staining
    title: Lissamine green staining
    summary: Dense blue-green dots on the exposed nasal and temporal conjunctiva in aqueous-deficient dry eye.
    aliases: [conjunctival staining, keratoconjunctivitis sicca staining, vital staining]
    tags: [dry eye, staining]
    region: conjunctiva
    eye: OS
    conditionIds: [dry-eye-disease, sjogren-syndrome]
    calculatorIds: [dryEye]
    lookAlikeIds: [plate-punctate-erosions, plate-conjunctival-injection]
    normalPlateId: plate-normal-eye-dark-iris
    body: |
      - Lissamine green marks damaged cells and those that have lost their mucin coat. It stings less than rose bengal.
      - Read it 1 to 4 minutes after instillation in low white light, because a bright beam washes out the color.
      - More than 9 conjunctival spots is a diagnostic sign of dry eye. Grade the nasal and temporal zones separately on the Oxford scale.

  - id: plate-chalazion
    title: Chalazion
    summary: A firm, round nodule within the upper tarsus, under intact and mildly red skin.
    aliases: [meibomian cyst, tarsal cyst, eyelid lump, lipogranuloma]
    tags: [eyelid, meibomian glands, inflammation]
    region: eyelid
    eye: OS
    conditionIds: [chalazion-and-hordeolum]
    lookAlikeIds: [plate-collarettes, plate-horner-syndrome]
    normalPlateId: plate-normal-eye-dark-iris
    body: |
      - A chalazion is a sterile lipogranuloma of a blocked meibomian gland and is not tender. A hordeolum is an acute, tender infection.
      - The skin moves freely over the nodule. Evert the lid to see its conjunctival side.
      - Biopsy a nodule that recurs at one site or comes with lash loss or a thickened margin, because sebaceous carcinoma mimics it.

  - id: plate-collarettes
    title: Collarettes
    summary: Waxy sleeves around the bases of the upper lashes in Demodex blepharitis, seen with the lid lowered.
    aliases: [cylindrical dandruff, Demodex sleeves, lash mites]
    tags: [eyelid, dry eye, infection]
    region: eyelid
    eye: OD
    conditionIds: [demodex-blepharitis, blepharitis]
    calculatorIds: [dryEye]
    lookAlikeIds: [plate-chalazion, plate-conjunctival-injection]
    normalPlateId: plate-normal-eye
    body: |
      - Ask the patient to look down. The bases of the upper lashes are hidden in primary gaze.
      - Demodex collarettes are cylindrical and stay at the lash base. Staphylococcal crusts are brittle and ride up the lash as it grows.
      - Collarettes are enough to make the diagnosis, and their number tracks the response to treatment.
