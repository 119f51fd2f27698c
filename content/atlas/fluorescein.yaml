updated: '2027-01-09'
modality: fluorescein
region: cornea
normalPlateId: plate-corneal-staining-0
items:
  - id: plate-corneal-abrasion
    title: Corneal abrasion
    summary: A sharply outlined epithelial defect fills with fluorescein after a fingernail injury.
    aliases: [corneal epithelial defect, scratched cornea]
    tags: [trauma, staining, red eye]
    eye: OS
    conditionIds: [corneal-abrasion, recurrent-corneal-erosion]
    lookAlikeIds: [plate-dendrite, plate-seidel-sign, plate-corneal-ulcer]
    body: |
      - Check the base in white light. It is clear in an abrasion, and a white infiltrate means infection until proved otherwise.
      - Measure the defect in two directions. Most close within 1 to 3 days.
      - In a contact lens wearer, use an antibiotic that covers Pseudomonas and do not patch.

  - id: plate-dendrite
    title: Herpes simplex dendrite
    summary: A branching epithelial ulcer with terminal bulbs that stains brightly with fluorescein.
    aliases: [dendritic ulcer, HSV epithelial keratitis, dendritic keratitis]
    tags: [infection, staining, red eye]
    eye: OD
    conditionIds: [herpes-simplex-keratitis]
    lookAlikeIds: [plate-pseudodendrite, plate-corneal-abrasion, plate-foreign-body-tracks]
    body: |
      - Fluorescein stains the floor of the ulcer. Rose bengal or lissamine green stains the swollen, infected cells at its edge.
      - Corneal sensation is often reduced. Test it before any anesthetic drop.
      - Treat with an antiviral. A topical steroid can enlarge a dendrite into a geographic ulcer.

  - id: plate-pseudodendrite
    title: Pseudodendrite
    summary: Raised epithelial plaques with tapered ends and patchy staining in herpes zoster ophthalmicus.
    aliases: [zoster pseudodendrite, VZV epithelial keratitis, dendritiform lesion]
    tags: [infection, staining, red eye]
    eye: OS
    conditionIds: [herpes-zoster-ophthalmicus]
    lookAlikeIds: [plate-dendrite, plate-punctate-erosions, plate-foreign-body-tracks]
    body: |
      - A pseudodendrite is heaped-up epithelium with no central ulcer and no terminal bulbs, so it stains less than a herpes simplex dendrite.
      - Look for a rash on the forehead and the side or tip of the nose.
      - A healing abrasion, drop toxicity and early Acanthamoeba keratitis make similar lines. Think of Acanthamoeba in any contact lens wearer.

  - id: plate-punctate-erosions
    title: Punctate epithelial erosions
    summary: A band of fine staining dots across the lower cornea, from incomplete lid closure at night.
    aliases: [PEE, SPK, superficial punctate keratopathy, exposure staining]
    tags: [dry eye, staining]
    eye: OS
    conditionIds: [exposure-keratopathy, dry-eye-disease]
    calculatorIds: [dryEye]
    lookAlikeIds: [plate-tear-breakup, plate-foreign-body-tracks, plate-pseudodendrite]
    body: |
      - The position suggests the cause. Inferior staining points to exposure or blepharitis, and interpalpebral staining to dry eye or ultraviolet injury.
      - Superior staining calls for everting the upper lid. Diffuse staining suggests drop toxicity or viral conjunctivitis.
      - Ask the patient to close the eyes gently, as in sleep, and look for a gap between the lids.

  - id: plate-tear-breakup
    title: Tear film break-up
    summary: Dark spots and streaks open in the fluorescein-stained tear film a few seconds after a blink.
    aliases: [TBUT, FBUT, tear breakup time, dry spots, tear film instability]
    tags: [dry eye, tear film]
    eye: OD
    conditionIds: [dry-eye-disease, meibomian-gland-dysfunction]
    calculatorIds: [dryEye]
    lookAlikeIds: [plate-punctate-erosions, plate-seidel-sign, plate-corneal-abrasion]
    body: |
      - Time from the last blink to the first dark spot, and take the median of three readings. Use as little dye as possible.
      - Break-up is dark and resets with each blink. Staining is bright and stays in place.
      - A break that always opens at the same spot suggests raised epithelium, as in basement membrane dystrophy.

  - id: plate-foreign-body-tracks
    title: Foreign body tracks
    summary: Fine vertical scratches on the upper cornea from a particle lodged under the upper lid.
    aliases: [subtarsal foreign body, linear corneal abrasions, ice rink sign]
    tags: [trauma, staining]
    eye: OD
    conditionIds: [corneal-foreign-body, corneal-abrasion]
    lookAlikeIds: [plate-corneal-abrasion, plate-punctate-erosions, plate-dendrite]
    body: |
      - Once an open globe is excluded, evert the upper lid. The particle usually sits in the groove just behind the lid margin.
      - If the tarsus is clean, sweep the upper fornix with a moist swab and look for an inturned lash or an exposed suture.
      - After hammering or grinding metal, look for an intraocular foreign body too.

  - id: plate-seidel-sign
    title: Seidel sign
    summary: Aqueous leaking from a corneal wound dilutes a patch of concentrated fluorescein into a bright green stream.
    aliases: [positive Seidel test, wound leak, aqueous leak, corneal perforation]
    tags: [trauma, staining, emergency]
    eye: OD
    conditionIds: [open-globe-injury]
    calculatorIds: [ocularTraumaScore]
    lookAlikeIds: [plate-corneal-abrasion, plate-tear-breakup, plate-foreign-body-tracks]
    body: |
      - Paint the suspect site with a moistened fluorescein strip and watch it in cobalt-blue light. A dilute drop can miss a slow leak.
      - After trauma, a positive test means an open globe. Shield the eye and arrange repair. Skip the test when the rupture is obvious.
      - A self-sealing or plugged wound tests negative. Never press on an injured globe to provoke a leak.
