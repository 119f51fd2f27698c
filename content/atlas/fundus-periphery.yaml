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
    title: Rhegmatogenous retinal detachment
    summary: Wide-field view of a bullous, corrugated superotemporal detachment from a horseshoe tear. The fovea is still attached.
    aliases: [RRD, RD, detached retina, macula-on detachment]
    tags: [retinal break, periphery, emergency]
    eye: OD
    conditionIds: [rhegmatogenous-retinal-detachment]
    lookAlikeIds: [plate-choroidal-melanoma, plate-horseshoe-tear, plate-brao]
    body: |
      - Freshly detached retina is opaque, corrugated and mobile. Retinoschisis is smooth, transparent and immobile.
      - In a superotemporal or superonasal detachment, the break usually lies within 1.5 clock hours of the higher border.
      - Superior fluid spreads quickly. With the fovea still attached, refer to a retina surgeon the same day.
