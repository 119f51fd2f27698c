updated: '2027-01-09'
modality: fundus
region: retina
normalPlateId: plate-normal-fundus
items:
  - id: plate-retinitis-pigmentosa
    title: Retinitis pigmentosa
    summary: Bone-spicule pigment rings the midperiphery, with narrow vessels, a waxy disc and a spared central island.
    aliases: [RP, bone spicules, rod-cone dystrophy]
    tags: [dystrophy, pigment, atrophy]
    eye: OD
    conditionIds: [retinitis-pigmentosa]
    lookAlikeIds: [plate-panretinal-laser-scars, plate-lattice]
    body: |
      - The classic triad is bone-spicule pigment, attenuated arterioles and waxy disc pallor.
      - Midperipheral rod loss causes night blindness and a ring scotoma that closes to tunnel vision.
      - It is bilateral and symmetric. If one eye is affected, consider old trauma, detachment, inflammation or syphilis.

  - id: plate-retinal-detachment
    version: 2
    title: Rhegmatogenous retinal detachment
    summary: Wide-field view of a bullous, corrugated superotemporal detachment from a horseshoe tear. The fovea is still attached.
    aliases: [RRD, RD, detached retina, macula-on detachment]
    tags: [retinal detachment, retinal break, periphery, emergency]
    eye: OD
    conditionIds: [rhegmatogenous-retinal-detachment]
    lookAlikeIds: [plate-choroidal-melanoma, plate-brao]
    body: |
      - Freshly detached retina is opaque, corrugated and mobile. Retinoschisis is smooth, transparent and immobile.
      - If the fluid crosses 12 o'clock, as here, the break usually lies within 1.5 clock hours of 12, on the side where the fluid reaches lower. In other upper detachments it lies within 1.5 clock hours of the higher border.
      - Superior fluid spreads quickly. With the fovea still attached, refer to a retina surgeon the same day.

  - id: plate-horseshoe-tear
    version: 2
    title: Horseshoe tear
    summary: Superotemporal peripheral view of a flap tear with a cuff of fluid, between the equator and the ora serrata.
    aliases: [flap tear, retinal tear, U-tear, retinal break]
    tags: [retinal break, periphery]
    eye: OD
    conditionIds: [retinal-tear, posterior-vitreous-detachment]
    lookAlikeIds: [plate-lattice, plate-retinal-detachment]
    body: |
      - The vitreous still pulls on the flap, so the apex points toward the disc and the base stays attached anteriorly.
      - Pigment cells or blood in the vitreous after new flashes and floaters mean a tear until indentation proves otherwise.
      - Untreated, about half of symptomatic flap tears lead to detachment. Prompt laser or cryotherapy cuts that to under 5%.

  - id: plate-lattice
    title: Lattice degeneration
    summary: Inferotemporal peripheral view of two pigmented bands of thin retina with white lines and round holes.
    aliases: [lattice, atrophic holes, peripheral retinal degeneration]
    tags: [retinal break, periphery, pigment]
    eye: OS
    conditionIds: [lattice-degeneration]
    lookAlikeIds: [plate-horseshoe-tear, plate-retinitis-pigmentosa, plate-panretinal-laser-scars]
    body: |
      - Lattice occurs in about 6% to 8% of people and is more common in myopia. Many lesions have no white lines.
      - Vitreous adheres to the margins, so tears form at the posterior edge or the ends. Round holes within it are atrophic.
      - Without symptoms it is usually observed, even with holes. Teach the warning signs of a tear.

  - id: plate-rop
    title: Retinopathy of prematurity
    summary: Wide-field view of stage 3 with plus disease. A vascular ridge in zone II separates tortuous vessels from avascular retina.
    aliases: [ROP, stage 3 ROP, plus disease]
    tags: [pediatrics, neovascularization, periphery]
    eye: OD
    conditionIds: [retinopathy-of-prematurity]
    lookAlikeIds: [plate-pdr, plate-retinal-detachment]
    body: |
      - Stage 1 is a flat line, stage 2 a ridge, and stage 3 a ridge with extraretinal new vessels. Stages 4 and 5 are detachments.
      - Plus disease is dilation and tortuosity of the vessels in zone I, and it marks active, severe disease.
      - Treat type 1 disease within 72 hours: zone I with plus or stage 3, or zone II stage 2 or 3 with plus.
