updated: '2027-01-09'
modality: slitLamp
items:
  - id: plate-ciliary-flush
    title: Ciliary flush
    summary: A violet-red ring of deep vessels around the cornea, with a small pupil, in acute anterior uveitis.
    aliases: [ciliary injection, circumcorneal injection, perilimbal flush, limbal flush]
    tags: [red eye, uveitis, inflammation]
    region: conjunctiva
    eye: OS
    conditionIds: [anterior-uveitis]
    lookAlikeIds: [plate-conjunctival-injection, plate-acute-angle-closure, plate-subconjunctival-hemorrhage]
    normalPlateId: plate-normal-eye-dark-iris
    body: |
      - Redness that is greatest at the limbus points to keratitis, anterior uveitis or acute angle closure. Conjunctivitis is reddest in the fornices.
      - These vessels lie deep, so they do not move with the conjunctiva.
      - Stain the cornea, look for cells in the anterior chamber and measure the pressure to separate the three causes.

  - id: plate-hyphema
    version: 2
    title: Hyphema
    summary: Blood layered in the bottom 3 mm of the anterior chamber after blunt trauma.
    aliases: [hyphaema, blood in the anterior chamber, traumatic hyphema]
    tags: [trauma, hemorrhage, red eye]
    region: anteriorChamber
    eye: OD
    conditionIds: [hyphema]
    lookAlikeIds: [plate-subconjunctival-hemorrhage, plate-iris-neovascularization, plate-corneal-ulcer]
    normalPlateId: plate-normal-eye
    body: |
      - Rule out an open globe first. Then record the height of the blood in millimeters and the pressure at each visit.
      - Rebleeding is most likely in the first 5 days and is often larger than the first bleed.
      - Ask about sickle cell disease or trait, in which the optic nerve tolerates less pressure and carbonic anhydrase inhibitors can worsen sickling.

  - id: plate-posterior-synechiae
    title: Posterior synechiae
    summary: Three adhesions between the iris and the lens give the dilated pupil a cloverleaf shape.
    aliases: [festooned pupil, iris adhesions, irregular pupil, synechia]
    tags: [uveitis, pupil, inflammation]
    region: irisAndPupil
    eye: OD
    conditionIds: [anterior-uveitis, juvenile-idiopathic-arthritis-uveitis]
    lookAlikeIds: [plate-peaked-pupil, plate-acute-angle-closure, plate-pseudoexfoliation]
    normalPlateId: plate-normal-eye
    body: |
      - Adhesions may not show until the pupil is dilated. Fresh ones often break with a cycloplegic and phenylephrine.
      - Synechiae around the whole pupil trap aqueous behind the iris, which bows forward (iris bombé) and closes the angle.
      - Pigment on the lens capsule of a quiet eye is a clue to past uveitis or trauma.

  - id: plate-acute-angle-closure
    version: 2
    title: Acute angle closure
    summary: A red eye with a hazy cornea and a mid-dilated oval pupil. The slit beam shows a very shallow anterior chamber.
    aliases: [AACG, acute angle-closure crisis, acute glaucoma, shallow anterior chamber]
    tags: [red eye, glaucoma, pupil, emergency]
    region: anteriorChamber
    eye: OS
    conditionIds: [acute-angle-closure-glaucoma]
    lookAlikeIds: [plate-ciliary-flush, plate-iris-neovascularization, plate-conjunctival-injection]
    normalPlateId: plate-normal-eye-dark-iris
    body: |
      - Measure the pressure in any red eye with headache, halos or vomiting. It is often above 40 mmHg and must be lowered at once.
      - The pupil is mid-dilated and fixed because the sphincter is ischemic. In anterior uveitis it is usually small.
      - The fellow eye should have a narrow angle too. If it is deep, look for a secondary cause such as a swollen or displaced lens.

  - id: plate-iris-neovascularization
    version: 2
    title: Iris neovascularization
    summary: Florid new vessels spread from the pupil margin across the iris, with early ectropion uveae.
    aliases: [rubeosis iridis, NVI, rubeosis, iris neovascularisation]
    tags: [glaucoma, diabetes, vascular]
    region: irisAndPupil
    eye: OS
    conditionIds:
      [
        neovascular-glaucoma,
        proliferative-diabetic-retinopathy,
        central-retinal-vein-occlusion,
        ocular-ischemic-syndrome,
      ]
    lookAlikeIds: [plate-hyphema, plate-acute-angle-closure]
    normalPlateId: plate-normal-eye
    body: |
      - Examine the pupil margin at high magnification and perform gonioscopy before dilating. Early tufts are easy to miss afterward.
      - The usual causes are proliferative diabetic retinopathy, ischemic central retinal vein occlusion and ocular ischemic syndrome.
      - An anti-VEGF injection makes the vessels regress within days, but lasting control needs panretinal photocoagulation.

  - id: plate-peaked-pupil
    title: Peaked pupil with iris prolapse
    summary: An open globe. Iris plugs a laceration at the 8 o'clock limbus and drags the pupil into a teardrop.
    aliases: [teardrop pupil, uveal prolapse, corneal laceration, penetrating eye injury]
    tags: [trauma, pupil, emergency]
    region: irisAndPupil
    eye: OD
    conditionIds: [open-globe-injury]
    calculatorIds: [ocularTraumaScore, rdOgi]
    lookAlikeIds: [plate-posterior-synechiae, plate-acute-angle-closure]
    normalPlateId: plate-normal-eye
    body: |
      - After trauma, a peaked pupil is an open globe until proved otherwise. Stop, place a rigid shield and do not measure the pressure.
      - Prolapsed iris can look like a foreign body. Do not wipe or pull it.
      - Iris can seal the wound, so a formed chamber or a negative Seidel test does not exclude a full-thickness injury.
