updated: 2027-01-09
items:
  - id: term-eccentric-fixation
    title: Eccentric fixation
    summary: Use of a retinal point other than the fovea to fixate with one eye.
    conditionIds: [amblyopia]
  - id: term-ectasia
    title: Ectasia
    summary: Progressive thinning and bulging of the cornea.
    aliases: [keratectasia]
    conditionIds: [keratoconus, refractive-surgery-complications]
  - id: term-ectropion-uveae
    title: Ectropion uveae
    summary: Posterior iris pigment epithelium drawn onto the front of the iris, often by a neovascular membrane.
    conditionIds: [neovascular-glaucoma]
  - id: term-electro-oculogram
    title: Electro-oculogram
    summary: A record of the eye's standing potential in dark and light, which tests the retinal pigment epithelium.
    aliases: [electrooculography]
    conditionIds: [best-disease]
  - id: term-electroretinogram
    title: Electroretinogram
    summary: The retina's electrical response to light. The a-wave comes from photoreceptors and the b-wave mainly from bipolar cells.
    aliases: [electroretinography]
    conditionIds: [retinitis-pigmentosa]
  - id: term-ellipsoid-zone
    title: Ellipsoid zone
    summary: The bright outer retinal band on OCT formed by photoreceptor mitochondria. Its integrity tracks acuity.
    aliases: [IS/OS junction]
    conditionIds: [hydroxychloroquine-retinopathy]
  - id: term-emmetropia
    title: Emmetropia
    summary: The state in which distant objects focus on the retina without accommodation or correction.
  - id: term-enophthalmos
    title: Enophthalmos
    summary: Backward displacement of the globe in the orbit.
    aliases: [sunken eye]
    conditionIds: [orbital-fracture]
  - id: term-entoptic-phenomenon
    title: Entoptic phenomenon
    summary: A visual sensation that arises from the eye's own structures, such as floaters or the shadows of retinal vessels.
  - id: term-enucleation
    title: Enucleation
    summary: Removal of the whole globe, leaving the muscles and other orbital contents.
    aliases: [eye removal]
    conditionIds: [retinoblastoma, uveal-melanoma]
  - id: term-epiblepharon
    title: Epiblepharon
    summary: A fold of lower lid skin and muscle that tilts the lashes inward while the margin stays in position. Children often outgrow it.
  - id: term-epicanthus
    title: Epicanthus
    summary: A vertical skin fold over the medial canthus, which can mimic esotropia.
    aliases: [epicanthal fold]
  - id: term-epiphora
    title: Epiphora
    summary: Overflow of tears onto the cheek, from poor drainage or reflex secretion.
    aliases: [watery eye, watering eye]
    conditionIds: [nasolacrimal-duct-obstruction, ectropion]
  - id: term-episclera
    title: Episclera
    summary: The loose vascular tissue between the sclera and Tenon capsule.
    conditionIds: [episcleritis]
  - id: term-esophoria
    title: Esophoria
    summary: A latent inward deviation, held in check by fusion.
  - id: term-evisceration
    title: Evisceration
    summary: Removal of the contents of the eye, leaving the sclera and its muscles.
  - id: term-exenteration
    title: Exenteration
    summary: Removal of the globe and the orbital soft tissue, usually for invasive cancer.
  - id: term-exophoria
    title: Exophoria
    summary: A latent outward deviation, held in check by fusion.
    conditionIds: [convergence-insufficiency]
  - id: term-exophthalmometry
    title: Exophthalmometry
    summary: Measurement from the lateral orbital rim to the corneal apex. A difference of more than 2 mm between the eyes is abnormal.
    conditionIds: [thyroid-eye-disease]
  - id: term-extorsion
    title: Extorsion
    summary: Rotation of the top of the eye away from the nose.
    aliases: [excyclotorsion]
    conditionIds: [fourth-nerve-palsy]
  - id: term-extraocular-muscles
    title: Extraocular muscles
    summary: The four recti and two obliques. Nerve VI supplies the lateral rectus, IV the superior oblique and III the rest.
    aliases: [eye muscles]
  - id: term-exudative-retinal-detachment
    title: Exudative retinal detachment
    summary: A smooth elevation of the retina by shifting fluid from inflammation, a tumor or leaking vessels, without a break.
    aliases: [serous retinal detachment]
    conditionIds: [vogt-koyanagi-harada-disease, coats-disease]
  - id: term-filaments
    title: Filaments
    summary: Strands of mucus and epithelium attached to the cornea, which tug painfully with each blink.
    aliases: [filamentary keratitis]
    conditionIds: [dry-eye-disease, sjogren-syndrome]
  - id: term-fixation
    title: Fixation
    summary: Holding the image of a target on the fovea.
  - id: term-flame-hemorrhage
    title: Flame hemorrhage
    summary: A feathery streak of blood that follows the retinal nerve fiber layer.
    aliases: [flame haemorrhage]
    conditionIds: [central-retinal-vein-occlusion, hypertensive-retinopathy]
  - id: term-floaters
    title: Floaters
    summary: Drifting spots or threads, the shadows of vitreous opacities. A sudden shower needs a prompt dilated examination.
    aliases: [muscae volitantes, myodesopsia]
    conditionIds: [posterior-vitreous-detachment, retinal-tear]
  - id: term-floppy-iris-syndrome
    title: Floppy iris syndrome
    summary: Billowing, prolapse and progressive miosis of the iris during cataract surgery, linked to tamsulosin and other alpha-1 blockers.
    conditionIds: [cataract]
  - id: term-fluorescein-angiography
    title: Fluorescein angiography
    summary: Serial fundus photographs after intravenous dye, showing perfusion, leakage, pooling, staining and blockage.
    aliases: [fluorescein angiogram]
  - id: term-follicles
    title: Follicles
    summary: Pale, domed lymphoid nodules of the conjunctiva with vessels around their base, seen in viral, chlamydial and toxic conjunctivitis.
    aliases: [follicular reaction]
    conditionIds: [viral-conjunctivitis, chlamydial-conjunctivitis-and-trachoma]
  - id: term-forced-duction-test
    title: Forced duction test
    summary: Moving the anesthetized eye with forceps to tell mechanical restriction from muscle weakness.
    conditionIds: [orbital-fracture, thyroid-eye-disease]
  - id: term-fornix
    title: Fornix
    summary: The fold where palpebral conjunctiva turns to become bulbar conjunctiva.
    aliases: [fornices, cul-de-sac]
  - id: term-fovea
    title: Fovea
    summary: The 1.5 mm depression at the center of the macula. Its floor, the foveola, gives the sharpest vision.
    aliases: [foveola]
  - id: term-functional-vision-loss
    title: Functional vision loss
    summary: Reduced vision that examination shows to be inconsistent with disease of the visual pathway. It can coexist with real disease.
    aliases: [nonorganic vision loss]
  - id: term-fundus
    title: Fundus
    summary: 'The inside of the back of the eye as seen through the pupil: retina, disc, vessels and choroid.'
    aliases: [fundi]
  - id: term-fundus-autofluorescence
    title: Fundus autofluorescence
    summary: Imaging of lipofuscin in the pigment epithelium. Stressed cells look bright and atrophy looks dark.
    conditionIds: [stargardt-disease, dry-age-related-macular-degeneration]
  - id: term-fusion
    title: Fusion
    summary: The merging of the two eyes' images into one (sensory), and the vergence that keeps them aligned (motor).
  - id: term-ganglion-cell
    title: Ganglion cell
    summary: The output neuron of the retina. About 1.2 million of their axons form each optic nerve.
    aliases: [retinal ganglion cell]
  - id: term-geographic-atrophy
    title: Geographic atrophy
    summary: Sharply outlined loss of photoreceptors, pigment epithelium and choriocapillaris in late macular degeneration.
    conditionIds: [dry-age-related-macular-degeneration]
  - id: term-ghost-vessels
    title: Ghost vessels
    summary: Empty vessel channels in the corneal stroma, left by past interstitial keratitis.
    conditionIds: [ocular-syphilis]
  - id: term-glare
    title: Glare
    summary: Discomfort or loss of contrast caused by bright light scattered within the eye.
    aliases: [dazzle]
    conditionIds: [cataract]
  - id: term-glaucoma
    title: Glaucoma
    summary: A group of progressive optic neuropathies with cupping and matching field loss, in which eye pressure is the main treatable risk factor.
    conditionIds: [primary-open-angle-glaucoma, acute-angle-closure-glaucoma, normal-tension-glaucoma]
  - id: term-glaukomflecken
    title: Glaukomflecken
    summary: Small gray-white anterior subcapsular lens opacities left by an episode of very high pressure.
    aliases: [glaucomflecken]
    conditionIds: [acute-angle-closure-glaucoma]
  - id: term-gonioscopy
    title: Gonioscopy
    summary: Examination of the anterior chamber angle through a contact lens that overcomes total internal reflection.
    aliases: [gonio]
    conditionIds: [chronic-angle-closure-and-narrow-angles]
  - id: term-goniotomy
    title: Goniotomy
    summary: Incision of the trabecular meshwork from inside the eye, under gonioscopic view.
    conditionIds: [primary-congenital-glaucoma]
  - id: term-guttae
    title: Guttae
    summary: Wart-like outgrowths of Descemet membrane that give the endothelium a beaten-metal look.
    aliases: [guttata, cornea guttata]
    conditionIds: [fuchs-endothelial-dystrophy]
  - id: term-halos
    title: Halos
    summary: Rings seen around lights, from corneal edema, cataract or multifocal optics.
    aliases: [haloes]
    conditionIds: [acute-angle-closure-glaucoma, cataract]
  - id: term-haptic
    title: Haptic
    summary: An arm or plate that holds an intraocular lens in position.
  - id: term-hard-exudates
    title: Hard exudates
    summary: Sharp yellow deposits of lipid left in the retina by leaking vessels.
    aliases: [circinate exudates]
    conditionIds: [diabetic-macular-edema, coats-disease]
  - id: term-hemeralopia
    title: Hemeralopia
    summary: Poor vision in bright light, typical of cone disorders.
    aliases: [day blindness]
  - id: term-hemianopia
    title: Hemianopia
    summary: Loss of one half of the visual field, bounded by the vertical meridian.
    aliases: [hemianopsia]
    conditionIds: [homonymous-hemianopia, chiasmal-compression-and-pituitary-apoplexy]
  - id: term-heterochromia
    title: Heterochromia
    summary: A difference in iris color between the eyes or within one iris.
    aliases: [different colored eyes]
    conditionIds: [horner-syndrome]
  - id: term-higher-order-aberrations
    title: Higher-order aberrations
    summary: Optical errors, such as coma and spherical aberration, that sphere and cylinder cannot correct.
    aliases: [wavefront aberrations]
  - id: term-hippus
    title: Hippus
    summary: Rhythmic, symmetric variation in pupil size under steady light. It is normal.
    aliases: [pupillary unrest]
  - id: term-hyaloid-artery
    title: Hyaloid artery
    summary: The fetal vessel from the disc to the lens, which normally regresses before birth.
  - id: term-hydrops
    title: Hydrops
    summary: Sudden corneal edema from a break in Descemet membrane in an ectatic cornea.
    aliases: [acute corneal hydrops]
    conditionIds: [keratoconus]
  - id: term-hyperemia
    title: Hyperemia
    summary: Redness from dilated blood vessels.
    aliases: [hyperaemia, conjunctival injection]
  - id: term-hypertelorism
    title: Hypertelorism
    summary: An abnormally wide distance between the bony orbits.
  - id: term-hypertropia
    title: Hypertropia
    summary: A manifest upward deviation of one eye.
    conditionIds: [fourth-nerve-palsy]
  - id: term-hypopyon
    title: Hypopyon
    summary: A layer of white cells settled at the bottom of the anterior chamber.
    aliases: [pus in the anterior chamber]
    conditionIds: [endophthalmitis, bacterial-keratitis, behcet-disease]
  - id: term-hypotony
    title: Hypotony
    summary: Eye pressure low enough, usually 5 mmHg or less, to risk maculopathy, choroidal effusion and corneal folds.
    aliases: [low eye pressure]
  - id: term-hypotropia
    title: Hypotropia
    summary: A manifest downward deviation of one eye.
    conditionIds: [thyroid-eye-disease]
