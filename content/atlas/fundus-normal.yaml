updated: '2027-01-09'
items:
  - id: plate-normal-fundus
    title: Normal fundus
    summary: A healthy posterior pole with a pink, sharp disc, a small cup, smoothly tapering vessels and a bright foveal reflex.
    aliases: [normal retina, healthy retina, normal optic disc, posterior pole]
    tags: [normal]
    region: retina
    modality: fundus
    eye: OD
    lookAlikeIds: [plate-mild-npdr, plate-disc-hemorrhage, plate-optic-atrophy]
    body: |
      - The disc is nasal to the fovea, so it lies to the right in a right eye and to the left in a left eye.
      - A healthy rim is usually thickest inferiorly, then superiorly, nasally and temporally (the ISNT rule).
      - Background color varies with melanin, from orange-red to brown. Visible choroidal stripes (tessellation) are a normal variant.
