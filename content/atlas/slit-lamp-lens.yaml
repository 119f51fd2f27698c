updated: '2027-01-09'
modality: slitLamp
region: lens
tags: [cataract]
conditionIds: [cataract]
normalPlateId: plate-normal-eye
items:
  - id: plate-nuclear-cataract
    title: Nuclear cataract
    summary: A narrow slit beam through a dilated pupil shows a hazy, yellow-brown lens nucleus in optical section.
    aliases: [nuclear sclerosis, NS, NSC, nuclear sclerotic cataract]
    eye: OD
    calculatorIds: [iolSelector]
    lookAlikeIds: [plate-cortical-cataract, plate-posterior-subcapsular-cataract]
    body: |
      - Grade the color and the opacity of the nucleus separately, with a thin beam at about 45°.
      - The denser nucleus causes a myopic shift, so distance vision fails first and some patients read again without glasses.
      - A browner nucleus is harder and takes more ultrasound energy to remove.

  - id: plate-cortical-cataract
    title: Cortical cataract
    summary: White spokes point from the lens equator toward the center of a dilated pupil.
    aliases: [cortical spokes, cuneiform cataract, cortical spoking]
    eye: OS
    calculatorIds: [iolSelector]
    lookAlikeIds: [plate-nuclear-cataract, plate-posterior-subcapsular-cataract, plate-pseudoexfoliation]
    normalPlateId: plate-normal-eye-dark-iris
    body: |
      - Spokes look white in direct light and black against the red reflex. They often start in the lower nasal quadrant.
      - Glare when driving at night is typical, because the wider pupil uncovers the spokes.

  - id: plate-posterior-subcapsular-cataract
    title: Posterior subcapsular cataract
    summary: Retroillumination shows a granular central plaque just in front of the posterior capsule.
    aliases: [PSC, PSCC, steroid cataract]
    eye: OD
    calculatorIds: [iolSelector]
    lookAlikeIds: [plate-nuclear-cataract, plate-cortical-cataract]
    body: |
      - Vision is worst for reading and in bright light, when the pupil constricts over the plaque. Acuity in a dark room understates the problem.
      - Ask about corticosteroids by any route, diabetes, uveitis and radiation, especially in a younger patient.
      - Align the beam with the microscope and aim it through the edge of the pupil to get the red reflex.

  - id: plate-pseudoexfoliation
    title: Pseudoexfoliation
    summary: Gray-white material forms a target pattern on the anterior lens capsule, with flakes on the margin of the dilated pupil.
    aliases: [PXF, PEX, exfoliation syndrome, three-ring sign]
    tags: [glaucoma, cataract]
    eye: OS
    conditionIds: [pseudoexfoliation-syndrome]
    lookAlikeIds: [plate-cortical-cataract, plate-posterior-synechiae, plate-keratic-precipitates]
    body: |
      - Dilate to make the diagnosis. The peripheral zone is the constant finding, while the central disc can be absent.
      - The associated glaucoma has higher, more variable pressure and progresses faster than primary open-angle glaucoma.
      - Before cataract surgery, look for poor dilation and a trembling lens, which warn of weak zonules.
