updated: '2027-01-09'
modality: meibography
region: eyelid
eye: OD
tags: [dry eye, meibomian glands, grading]
conditionIds: [meibomian-gland-dysfunction]
calculatorIds: [dryEye]
items:
  - id: plate-gland-loss-0
    title: No meibomian gland loss
    summary: Infrared view of an everted upper lid. Bright, parallel glands fill the whole tarsus (meiboscore 0).
    aliases: [meiboscore 0, normal meibography, normal meibomian glands]
    tags: [normal, dry eye, meibomian glands, grading]
    lookAlikeIds: [plate-gland-loss-1, plate-tortuous-glands]
    nextGradeId: plate-gland-loss-1
    body: |
      - The upper lid holds about 25 to 40 glands. The lower lid has about 20 to 30, which are shorter and wider.
      - Meibography shows structure, not function. Glands of full length can still be blocked, so express them too.

  - id: plate-gland-loss-1
    title: Gland loss under one third
    summary: Several meibomian glands stop short, leaving less than a third of the upper tarsus empty (meiboscore 1).
    aliases: [meiboscore 1, mild meibomian gland dropout, meibomian gland shortening]
    lookAlikeIds: [plate-gland-loss-0, plate-gland-loss-2, plate-tortuous-glands]
    normalPlateId: plate-gland-loss-0
    nextGradeId: plate-gland-loss-2
    body: |
      - Glands usually shorten from the end farthest from the lid margin.
      - Evert the lid fully before grading. A fold, a shadow or glare can pass for dropout.
      - Mild loss becomes common with age and often causes no symptoms.

  - id: plate-gland-loss-2
    title: Gland loss of one to two thirds
    summary: Shortened meibomian glands of uneven length leave about half of the upper tarsus empty (meiboscore 2).
    aliases: [meiboscore 2, moderate meibomian gland dropout]
    conditionIds: [meibomian-gland-dysfunction, dry-eye-disease]
    lookAlikeIds: [plate-gland-loss-1, plate-gland-loss-3]
    normalPlateId: plate-gland-loss-0
    nextGradeId: plate-gland-loss-3
    body: |
      - Grade the empty area as a share of the whole tarsus, not the number of glands affected.
      - Add the scores of the upper and lower lids for a total of 0 to 6 in each eye.
      - In a young patient, ask about isotretinoin, contact lens wear, rosacea and past chalazia.

  - id: plate-gland-loss-3
    title: Gland loss over two thirds
    summary: Only stumps of the meibomian glands remain beside the margin of the everted upper lid (meiboscore 3).
    aliases: [meiboscore 3, severe meibomian gland dropout, meibomian gland atrophy]
    conditionIds: [meibomian-gland-dysfunction, dry-eye-disease, ocular-rosacea]
    lookAlikeIds: [plate-gland-loss-2, plate-gland-loss-1]
    normalPlateId: plate-gland-loss-0
    body: |
      - Expect little meibum on expression, a thin lipid layer and a short break-up time.
      - Lost glands are not expected to grow back. Treatment aims to keep the remaining ones working and to replace the missing lipid.

  - id: plate-tortuous-glands
    title: Tortuous meibomian glands
    summary: Two groups of upper lid glands wind from side to side while keeping their full length.
    aliases: [meibomian gland tortuosity, meibomian gland distortion]
    tags: [dry eye, meibomian glands]
    eye: OS
    conditionIds: [meibomian-gland-dysfunction, allergic-conjunctivitis]
    lookAlikeIds: [plate-gland-loss-0, plate-gland-loss-1]
    normalPlateId: plate-gland-loss-0
    body: |
      - A gland is commonly called distorted when it bends by more than 45°. Record this apart from the meiboscore, which counts only lost area.
      - Tortuosity is associated with allergic conjunctivitis and gland obstruction, but a few bent glands are common in healthy upper lids.
