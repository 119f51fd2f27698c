updated: 2027-01-09
items:
  - id: term-canaliculitis
    title: Canaliculitis
    summary: Infection of a lacrimal canaliculus, often by Actinomyces, with a pouting punctum, discharge and concretions.
  - id: term-canaliculus
    title: Canaliculus
    summary: 'The channel that carries tears from each punctum toward the lacrimal sac: 2 mm vertical, then about 8 mm horizontal.'
    aliases: [canaliculi]
    conditionIds: [eyelid-and-canalicular-laceration]
  - id: term-cantholysis
    title: Cantholysis
    summary: Division of a limb of the lateral canthal tendon to free the lid and decompress the orbit.
    conditionIds: [orbital-compartment-syndrome]
  - id: term-canthus
    title: Canthus
    summary: The angle where the upper and lower lids meet, medially or laterally.
    aliases: [canthi, corner of the eye]
  - id: term-capsulorhexis
    title: Capsulorhexis
    summary: A continuous circular tear made in the anterior lens capsule during cataract surgery.
    aliases: [capsulorrhexis, rhexis]
    conditionIds: [cataract]
  - id: term-capsulotomy
    title: Capsulotomy
    summary: An opening in the lens capsule, most often made behind an implant with the Nd:YAG laser.
    conditionIds: [posterior-capsule-opacification]
  - id: term-caruncle
    title: Caruncle
    summary: The fleshy nodule of modified skin at the medial canthus.
  - id: term-cecocentral-scotoma
    title: Cecocentral scotoma
    summary: A field defect that joins fixation to the blind spot, from damage to the papillomacular bundle.
    aliases: [centrocecal scotoma, centrocaecal scotoma]
    conditionIds: [toxic-and-nutritional-optic-neuropathy, leber-hereditary-optic-neuropathy]
  - id: term-cell-and-flare
    title: Cell and flare
    summary: White cells and protein haze seen in the aqueous with a 1 mm by 1 mm slit beam, each graded from 0 to 4+.
    aliases: [anterior chamber reaction, aqueous flare]
    conditionIds: [anterior-uveitis]
  - id: term-chalcosis
    title: Chalcosis
    summary: Copper deposition from a retained alloy fragment, with a sunflower cataract and a ring in Descemet membrane.
    conditionIds: [intraocular-foreign-body]
  - id: term-chemosis
    title: Chemosis
    summary: Edema of the bulbar conjunctiva.
    aliases: [conjunctival swelling, conjunctival oedema]
    conditionIds: [allergic-conjunctivitis, orbital-cellulitis]
  - id: term-cherry-red-spot
    title: Cherry-red spot
    summary: Normal choroidal color at the fovea, set against retina made opaque by infarction or a storage disease.
    conditionIds: [central-retinal-artery-occlusion]
  - id: term-choriocapillaris
    title: Choriocapillaris
    summary: The fenestrated inner capillary layer of the choroid, which supplies the pigment epithelium and photoreceptors.
  - id: term-chorioretinitis
    title: Chorioretinitis
    summary: Inflammation of the choroid and the overlying retina.
    aliases: [retinochoroiditis]
    conditionIds: [ocular-toxoplasmosis, ocular-syphilis]
  - id: term-choroid
    title: Choroid
    summary: The vascular, pigmented layer between the retina and sclera.
  - id: term-choroidal-detachment
    title: Choroidal detachment
    summary: Fluid or blood in the suprachoroidal space, forming smooth brown domes tethered at the vortex veins.
    aliases: [choroidal effusion, choroidals]
  - id: term-choroidal-folds
    title: Choroidal folds
    summary: Parallel light and dark lines at the posterior pole, from hypotony, hyperopia, scleritis, an orbital mass or raised intracranial pressure.
    aliases: [chorioretinal folds]
  - id: term-choroidal-neovascularization
    title: Choroidal neovascularization
    summary: New vessels that grow through Bruch membrane and leak or bleed beneath the pigment epithelium or retina.
    aliases: [choroidal neovascularisation]
    conditionIds: [neovascular-age-related-macular-degeneration, pathologic-myopia]
  - id: term-choroidal-rupture
    title: Choroidal rupture
    summary: A crescent-shaped tear of the choroid, Bruch membrane and pigment epithelium after blunt injury, usually concentric with the disc.
    conditionIds: [commotio-retinae]
  - id: term-chromatic-aberration
    title: Chromatic aberration
    summary: The focusing of short wavelengths in front of long ones. The duochrome test relies on it.
  - id: term-ciliary-body
    title: Ciliary body
    summary: The part of the uvea between iris and choroid. It secretes aqueous and drives accommodation.
  - id: term-ciliary-flush
    title: Ciliary flush
    summary: A violet-red ring of deep vessels around the limbus, a sign of keratitis, uveitis or acute glaucoma.
    aliases: [circumlimbal injection, ciliary injection]
    conditionIds: [anterior-uveitis]
  - id: term-cilioretinal-artery
    title: Cilioretinal artery
    summary: A branch of the posterior ciliary circulation, present in up to a third of eyes, that can spare the macula in central artery occlusion.
    conditionIds: [central-retinal-artery-occlusion]
  - id: term-collarettes
    title: Collarettes
    summary: Waxy sleeves around the base of the lashes, formed by Demodex mites.
    aliases: [cylindrical dandruff]
    conditionIds: [demodex-blepharitis]
  - id: term-coloboma
    title: Coloboma
    summary: A congenital gap in an ocular structure. In the iris, choroid or disc it is typically inferonasal, from failed closure of the embryonic fissure.
    aliases: [keyhole pupil]
  - id: term-comitant
    title: Comitant
    summary: 'Of a deviation: the same size in every direction of gaze.'
    aliases: [concomitant]
    conditionIds: [esotropia, exotropia]
  - id: term-cone
    title: Cone
    summary: A photoreceptor for daylight, detail and color, most dense at the fovea. Three types respond to long, medium and short wavelengths.
    aliases: [cones]
    conditionIds: [color-vision-deficiency]
  - id: term-confrontation-fields
    title: Confrontation fields
    summary: A bedside comparison of the patient's visual field with the examiner's, one eye and quadrant at a time.
    conditionIds: [homonymous-hemianopia]
  - id: term-conjunctiva
    title: Conjunctiva
    summary: The mucous membrane that lines the lids and covers the anterior sclera.
  - id: term-conjunctivochalasis
    title: Conjunctivochalasis
    summary: Loose folds of bulbar conjunctiva that rest on the lower lid and disturb the tear meniscus.
    conditionIds: [dry-eye-disease]
  - id: term-consensual-response
    title: Consensual response
    summary: Constriction of one pupil when light is shone in the other eye.
    aliases: [consensual light reflex]
  - id: term-contrast-sensitivity
    title: Contrast sensitivity
    summary: The ability to detect small differences in luminance. It can fall while letter acuity stays normal.
    conditionIds: [cataract]
  - id: term-convergence
    title: Convergence
    summary: Simultaneous inward rotation of both eyes to fixate a near target.
    conditionIds: [convergence-insufficiency]
  - id: term-corectopia
    title: Corectopia
    summary: Displacement of the pupil from its normal position.
  - id: term-cornea
    title: Cornea
    summary: The clear front of the eye, about 540 µm thick centrally. It supplies about 43 D, two thirds of the eye's power.
  - id: term-cornea-verticillata
    title: Cornea verticillata
    summary: Whorled deposits in the corneal epithelium, from amiodarone, chloroquine, netarsudil or Fabry disease.
    aliases: [vortex keratopathy, whorl keratopathy]
  - id: term-corneal-endothelium
    title: Corneal endothelium
    summary: The single inner cell layer that pumps fluid out of the stroma. Lost cells are replaced by spreading, not division.
    conditionIds: [fuchs-endothelial-dystrophy]
  - id: term-corneal-hysteresis
    title: Corneal hysteresis
    summary: A measure of the cornea's viscous damping. A low value is associated with glaucoma progression.
    conditionIds: [primary-open-angle-glaucoma]
  - id: term-corneal-topography
    title: Corneal topography
    summary: A map of anterior corneal curvature. Tomography adds the posterior surface and thickness.
    aliases: [corneal tomography]
    conditionIds: [keratoconus]
  - id: term-cotton-wool-spot
    title: Cotton-wool spot
    summary: A fluffy white patch of stalled axoplasm in the nerve fiber layer, caused by arteriolar occlusion.
    aliases: [soft exudate]
    conditionIds: [nonproliferative-diabetic-retinopathy, hypertensive-retinopathy]
  - id: term-cover-test
    title: Cover test
    summary: Covering one eye while watching the other for a refixation movement, which reveals a tropia. Alternating the cover adds the phoria.
    aliases: [cover-uncover test, alternate cover test]
    conditionIds: [esotropia, exotropia]
  - id: term-cross-linking
    title: Cross-linking
    summary: Stiffening of the corneal stroma with riboflavin and ultraviolet A to halt ectasia.
    aliases: [corneal crosslinking]
    conditionIds: [keratoconus]
  - id: term-crowding
    title: Crowding
    summary: Worse acuity for a line of letters than for single letters, marked in amblyopia.
    aliases: [crowding phenomenon]
    conditionIds: [amblyopia]
  - id: term-cryopexy
    title: Cryopexy
    summary: Freezing through the sclera to seal a retinal break with a scar.
    aliases: [cryotherapy, cryoretinopexy]
    conditionIds: [retinal-tear]
  - id: term-cup-to-disc-ratio
    title: Cup-to-disc ratio
    summary: The diameter of the optic cup as a fraction of the disc's. Judge it against disc size; asymmetry over 0.2 is suspicious.
    aliases: [cupping]
    conditionIds: [primary-open-angle-glaucoma]
  - id: term-cyclitis
    title: Cyclitis
    summary: Inflammation of the ciliary body.
    conditionIds: [intermediate-uveitis]
  - id: term-cyclodialysis
    title: Cyclodialysis
    summary: Separation of the ciliary body from the scleral spur, opening a cleft that causes hypotony.
    aliases: [cyclodialysis cleft]
  - id: term-cyclophotocoagulation
    title: Cyclophotocoagulation
    summary: Laser ablation of the ciliary processes to reduce aqueous production.
    aliases: [cyclodiode]
    conditionIds: [neovascular-glaucoma]
  - id: term-cycloplegia
    title: Cycloplegia
    summary: Paralysis of the ciliary muscle, and so of accommodation.
    aliases: [cycloplegic refraction]
    conditionIds: [hyperopia]
  - id: term-cylinder
    title: Cylinder
    summary: Lens power that acts in one meridian, used to correct astigmatism.
    conditionIds: [astigmatism]
  - id: term-dacryoadenitis
    title: Dacryoadenitis
    summary: Inflammation of the lacrimal gland, with outer upper lid swelling and an S-shaped margin.
    conditionIds: [idiopathic-orbital-inflammation]
  - id: term-dacryocystocele
    title: Dacryocystocele
    summary: A bluish distended lacrimal sac below the medial canthus of a newborn. An associated nasal cyst can obstruct breathing.
    aliases: [dacryocele, amniotocele]
    conditionIds: [nasolacrimal-duct-obstruction]
  - id: term-dacryocystorhinostomy
    title: Dacryocystorhinostomy
    summary: Surgery that joins the lacrimal sac to the nasal cavity, bypassing a blocked duct.
    conditionIds: [nasolacrimal-duct-obstruction, dacryocystitis]
  - id: term-dark-adaptation
    title: Dark adaptation
    summary: 'Recovery of retinal sensitivity in darkness: about 10 minutes for cones and 30 to 40 for rods.'
    conditionIds: [retinitis-pigmentosa]
  - id: term-dellen
    title: Dellen
    summary: Saucer-shaped thinning of the cornea from local drying beside a raised limbal lesion.
  - id: term-dendrite
    title: Dendrite
    summary: A branching corneal epithelial lesion. In herpes simplex it is a true ulcer with terminal bulbs.
    conditionIds: [herpes-simplex-keratitis]
  - id: term-dermatochalasis
    title: Dermatochalasis
    summary: Redundant, lax eyelid skin, usually from aging.
    aliases: [baggy eyelids, hooded eyelids]
    conditionIds: [ptosis]
  - id: term-dermoid
    title: Dermoid
    summary: 'A congenital choristoma: a solid white nodule at the limbus, or a cyst near the frontozygomatic suture.'
    aliases: [limbal dermoid, dermoid cyst]
  - id: term-descemetocele
    title: Descemetocele
    summary: Forward bulging of Descemet membrane through a deep stromal ulcer. Perforation is imminent.
    aliases: [descemetocoele]
    conditionIds: [bacterial-keratitis]
  - id: term-deutan
    title: Deutan
    summary: A red-green color defect from absent or shifted medium-wavelength cone pigment. It is the most common inherited type.
    aliases: [deuteranopia, deuteranomaly]
    conditionIds: [color-vision-deficiency]
  - id: term-diopter
    title: Diopter
    summary: 'The unit of lens power: the reciprocal of focal length in meters.'
    aliases: [dioptre]
  - id: term-diplopia
    title: Diplopia
    summary: Seeing one object as two. Binocular diplopia stops when either eye is covered; monocular diplopia persists and is usually optical.
    aliases: [double vision]
    conditionIds: [third-nerve-palsy, fourth-nerve-palsy, sixth-nerve-palsy, myasthenia-gravis]
  - id: term-disc-hemorrhage
    title: Disc hemorrhage
    summary: A splinter of blood at the optic disc margin, which in glaucoma signals a risk of progression.
    aliases: [disc haemorrhage, splinter hemorrhage]
    conditionIds: [normal-tension-glaucoma]
  - id: term-disciform-scar
    title: Disciform scar
    summary: A fibrovascular macular scar, the end stage of choroidal neovascularization.
    conditionIds: [neovascular-age-related-macular-degeneration]
  - id: term-dissociated-vertical-deviation
    title: Dissociated vertical deviation
    summary: Slow upward drift and extorsion of a covered eye with no matching downward drift of the other, common after infantile esotropia.
    conditionIds: [esotropia]
  - id: term-distichiasis
    title: Distichiasis
    summary: An extra row of lashes arising from the meibomian gland orifices.
    conditionIds: [entropion-and-trichiasis]
  - id: term-drusen
    title: Drusen
    summary: Yellow extracellular deposits between the retinal pigment epithelium and Bruch membrane. Large drusen are 125 µm or more across.
    aliases: [soft drusen, hard drusen]
    conditionIds: [dry-age-related-macular-degeneration]
  - id: term-duction
    title: Duction
    summary: Movement of one eye, tested with the other covered.
  - id: term-duochrome-test
    title: Duochrome test
    summary: A check of the sphere with letters on red and green. Clearer red calls for more minus; clearer green, more plus.
    aliases: [red-green test, bichrome test]
  - id: term-dyschromatopsia
    title: Dyschromatopsia
    summary: Impaired color perception. When acquired, it suggests optic nerve or macular disease.
    aliases: [red desaturation]
    conditionIds: [optic-neuritis, color-vision-deficiency]
  - id: term-dysphotopsia
    title: Dysphotopsia
    summary: Unwanted streaks and arcs (positive) or a temporal shadow (negative) after lens implantation.
