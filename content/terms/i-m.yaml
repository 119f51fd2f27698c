updated: 2027-01-09
items:
  - id: term-incomitant
    title: Incomitant
    summary: 'Of a deviation: varying with the direction of gaze, as in palsy or restriction.'
    aliases: [noncomitant]
    conditionIds: [sixth-nerve-palsy]
  - id: term-indirect-ophthalmoscopy
    title: Indirect ophthalmoscopy
    summary: A wide, stereoscopic, inverted and reversed view of the fundus through a handheld condensing lens.
  - id: term-infiltrate
    title: Infiltrate
    summary: A focal gray-white collection of inflammatory cells in the cornea, infectious or sterile.
    conditionIds: [bacterial-keratitis, marginal-keratitis]
  - id: term-interstitial-keratitis
    title: Interstitial keratitis
    summary: Inflammation and vascularization of the corneal stroma without primary ulceration, most often herpetic or syphilitic.
    conditionIds: [herpes-simplex-keratitis, ocular-syphilis]
  - id: term-intorsion
    title: Intorsion
    summary: Rotation of the top of the eye toward the nose.
    aliases: [incyclotorsion]
  - id: term-intracameral
    title: Intracameral
    summary: Into or within the anterior chamber.
  - id: term-intraocular-lens
    title: Intraocular lens
    summary: An artificial lens implanted in the eye, usually in the capsular bag after cataract removal.
    aliases: [lens implant]
    conditionIds: [cataract]
  - id: term-intraocular-pressure
    title: Intraocular pressure
    summary: The fluid pressure in the eye. The usual range is 10 to 21 mmHg, although glaucoma can occur within it.
    aliases: [eye pressure]
    conditionIds: [ocular-hypertension]
  - id: term-intravitreal
    title: Intravitreal
    summary: Into or within the vitreous cavity.
  - id: term-iridectomy
    title: Iridectomy
    summary: Surgical removal of a piece of iris.
  - id: term-iridocorneal-endothelial-syndrome
    title: Iridocorneal endothelial syndrome
    summary: Unilateral spread of abnormal endothelium over the angle and iris, causing corneal edema, a distorted pupil and glaucoma.
    aliases: [essential iris atrophy, Chandler syndrome, Cogan-Reese syndrome]
  - id: term-iridodialysis
    title: Iridodialysis
    summary: A tear of the iris root from the ciliary body, giving a D-shaped pupil.
    conditionIds: [hyphema]
  - id: term-iridodonesis
    title: Iridodonesis
    summary: Trembling of an iris that has lost the support of the lens.
    conditionIds: [ectopia-lentis]
  - id: term-iridotomy
    title: Iridotomy
    summary: A hole made in the peripheral iris, usually by laser, to bypass pupillary block.
    conditionIds: [acute-angle-closure-glaucoma]
  - id: term-iris
    title: Iris
    summary: The pigmented diaphragm in front of the lens. Its sphincter is parasympathetic and its dilator sympathetic.
  - id: term-iris-bombe
    title: Iris bombé
    summary: Forward bowing of the iris by aqueous trapped behind a blocked pupil.
    conditionIds: [acute-angle-closure-glaucoma, anterior-uveitis]
  - id: term-isopter
    title: Isopter
    summary: A line on a visual field chart that joins points of equal sensitivity.
  - id: term-keratic-precipitates
    title: Keratic precipitates
    summary: Clumps of inflammatory cells on the corneal endothelium. Large, greasy ones indicate granulomatous uveitis.
    aliases: [mutton-fat precipitates]
    conditionIds: [anterior-uveitis, ocular-sarcoidosis]
  - id: term-keratitis
    title: Keratitis
    summary: Inflammation of the cornea, infectious or sterile.
    conditionIds: [bacterial-keratitis, herpes-simplex-keratitis, fungal-keratitis, acanthamoeba-keratitis]
  - id: term-keratoconjunctivitis
    title: Keratoconjunctivitis
    summary: Inflammation of the cornea and conjunctiva together.
    conditionIds: [viral-conjunctivitis, vernal-and-atopic-keratoconjunctivitis]
  - id: term-keratoglobus
    title: Keratoglobus
    summary: Thinning of the whole cornea, greatest in the periphery, with globular protrusion.
  - id: term-keratometry
    title: Keratometry
    summary: Measurement of central corneal curvature in its two principal meridians.
    aliases: [K readings]
    conditionIds: [astigmatism]
  - id: term-keratoplasty
    title: Keratoplasty
    summary: 'Corneal transplantation: full thickness (penetrating), anterior lamellar or endothelial.'
    aliases: [corneal transplant, corneal graft]
    conditionIds: [corneal-graft-rejection]
  - id: term-keratoprosthesis
    title: Keratoprosthesis
    summary: An artificial cornea, used when a donor graft is unlikely to survive.
  - id: term-lacquer-cracks
    title: Lacquer cracks
    summary: Fine yellow breaks in Bruch membrane at the posterior pole of a highly myopic eye.
    conditionIds: [pathologic-myopia]
  - id: term-lacrimal-gland
    title: Lacrimal gland
    summary: The gland in the superotemporal orbit that secretes the watery part of tears.
    aliases: [tear gland]
  - id: term-lagophthalmos
    title: Lagophthalmos
    summary: Incomplete closure of the eyelids.
    conditionIds: [exposure-keratopathy, facial-nerve-palsy]
  - id: term-lamellar-hole
    title: Lamellar hole
    summary: A partial-thickness defect of the fovea with an irregular contour.
    aliases: [lamellar macular hole]
    conditionIds: [macular-hole-and-vitreomacular-traction]
  - id: term-lamina-cribrosa
    title: Lamina cribrosa
    summary: The sieve-like part of the sclera through which optic nerve axons leave the eye.
    conditionIds: [primary-open-angle-glaucoma]
  - id: term-lateral-geniculate-nucleus
    title: Lateral geniculate nucleus
    summary: The six-layered thalamic relay between the optic tract and the optic radiations.
    aliases: [lateral geniculate body]
  - id: term-legal-blindness
    title: Legal blindness
    summary: In the United States, corrected acuity of 20/200 or worse, or a field no wider than 20 degrees, in the better eye.
    aliases: [legally blind]
  - id: term-lens
    title: Lens
    summary: The clear biconvex body behind the iris, made of capsule, cortex and nucleus. It supplies about 20 D at rest.
    aliases: [crystalline lens]
    conditionIds: [cataract]
  - id: term-lensometer
    title: Lensometer
    summary: An instrument that measures the sphere, cylinder, axis and prism of a lens.
    aliases: [focimeter, lensmeter]
  - id: term-lenticonus
    title: Lenticonus
    summary: A conical bulge of the lens surface. The anterior form is characteristic of Alport syndrome.
  - id: term-leukocoria
    title: Leukocoria
    summary: A white pupillary reflex. In a child it needs urgent examination for retinoblastoma.
    aliases: [leucocoria, white pupil]
    conditionIds: [retinoblastoma, congenital-cataract, coats-disease]
  - id: term-leukoma
    title: Leukoma
    summary: A dense white corneal scar. Fainter scars are called a macula or a nebula.
    aliases: [leucoma, corneal scar]
  - id: term-levator-function
    title: Levator function
    summary: Upper lid travel from downgaze to upgaze with the brow held still, normally about 15 mm.
    aliases: [levator excursion]
    conditionIds: [ptosis]
  - id: term-lid-lag
    title: Lid lag
    summary: An upper lid that stays too high in downgaze.
    conditionIds: [thyroid-eye-disease]
  - id: term-lid-retraction
    title: Lid retraction
    summary: An upper lid at or above the limbus, or a lower lid below it, in primary gaze.
    aliases: [scleral show]
    conditionIds: [thyroid-eye-disease]
  - id: term-lid-wiper-epitheliopathy
    title: Lid wiper epitheliopathy
    summary: Staining of the strip of marginal conjunctiva that sweeps the eye, a sign of friction.
    conditionIds: [dry-eye-disease]
  - id: term-light-near-dissociation
    title: Light-near dissociation
    summary: A pupil that constricts better to a near target than to light, as in tonic pupil, dorsal midbrain lesions and neurosyphilis.
    conditionIds: [adie-tonic-pupil]
  - id: term-limbal-stem-cell-deficiency
    title: Limbal stem cell deficiency
    summary: Loss of the cells that renew the corneal epithelium, so that conjunctiva and vessels grow over the cornea.
    conditionIds: [chemical-injury, stevens-johnson-syndrome]
  - id: term-limbus
    title: Limbus
    summary: The junction of cornea and sclera, which houses the corneal epithelial stem cells.
  - id: term-lipofuscin
    title: Lipofuscin
    summary: An autofluorescent waste pigment that builds up in the retinal pigment epithelium.
    conditionIds: [stargardt-disease, uveal-melanoma]
  - id: term-low-vision
    title: Low vision
    summary: Visual impairment that limits daily tasks and cannot be corrected by lenses, drugs or surgery.
    aliases: [partial sight]
  - id: term-macula
    title: Macula
    summary: The central 5.5 mm of retina between the temporal arcades, responsible for detailed vision.
    aliases: [macula lutea]
  - id: term-macular-sparing
    title: Macular sparing
    summary: Preserved central field within a homonymous hemianopia, typical of an occipital stroke.
    conditionIds: [homonymous-hemianopia]
  - id: term-macular-star
    title: Macular star
    summary: Hard exudates that radiate from the fovea in Henle layer, seen in neuroretinitis and severe hypertension.
    conditionIds: [hypertensive-retinopathy]
  - id: term-madarosis
    title: Madarosis
    summary: Loss of lashes or brows. Focal loss over a lid lesion suggests cancer.
    aliases: [eyelash loss]
    conditionIds: [eyelid-carcinoma]
  - id: term-margin-reflex-distance
    title: Margin reflex distance
    summary: The distance from the corneal light reflex to the upper lid margin (MRD1, normally 4 to 5 mm) or the lower (MRD2).
    conditionIds: [ptosis]
  - id: term-mean-deviation
    title: Mean deviation
    summary: The average difference, in decibels, between a visual field and the age-matched normal field.
    conditionIds: [primary-open-angle-glaucoma]
  - id: term-megalocornea
    title: Megalocornea
    summary: A clear cornea 13 mm or more across, with normal pressure. It is usually X-linked.
    conditionIds: [primary-congenital-glaucoma]
  - id: term-meibography
    title: Meibography
    summary: Infrared imaging of the everted lids to show meibomian gland loss.
    conditionIds: [meibomian-gland-dysfunction]
  - id: term-meibomian-glands
    title: Meibomian glands
    summary: Sebaceous glands in the tarsal plates that secrete meibum, the oil of the tear film.
    aliases: [meibum, tarsal glands]
    conditionIds: [meibomian-gland-dysfunction]
  - id: term-metamorphopsia
    title: Metamorphopsia
    summary: Distorted vision in which straight lines look bent, a symptom of macular disease.
    aliases: [wavy lines, distortion]
    conditionIds: [neovascular-age-related-macular-degeneration, epiretinal-membrane]
  - id: term-microaneurysm
    title: Microaneurysm
    summary: An outpouching of a retinal capillary, the first visible sign of diabetic retinopathy.
    conditionIds: [nonproliferative-diabetic-retinopathy]
  - id: term-microcornea
    title: Microcornea
    summary: A cornea under 10 mm across, or under 9 mm in a newborn.
  - id: term-microphthalmia
    title: Microphthalmia
    summary: An abnormally small eye, often with other malformations.
    aliases: [microphthalmos]
  - id: term-micropsia
    title: Micropsia
    summary: Objects looking smaller than they are, as when macular fluid spreads the photoreceptors.
    conditionIds: [central-serous-chorioretinopathy]
  - id: term-miosis
    title: Miosis
    summary: Constriction of the pupil.
    aliases: [small pupil, pinpoint pupil]
    conditionIds: [horner-syndrome]
  - id: term-molluscum-contagiosum
    title: Molluscum contagiosum
    summary: A waxy, umbilicated poxvirus papule. On the lid margin it causes chronic follicular conjunctivitis.
  - id: term-monovision
    title: Monovision
    summary: Correction of one eye for distance and the other for near.
    conditionIds: [presbyopia]
  - id: term-mydriasis
    title: Mydriasis
    summary: Dilation of the pupil.
    aliases: [dilated pupil, blown pupil]
    conditionIds: [third-nerve-palsy, adie-tonic-pupil]
  - id: term-myelinated-nerve-fibers
    title: Myelinated nerve fibers
    summary: White, feather-edged patches of myelin in the retinal nerve fiber layer, usually harmless.
    aliases: [myelinated nerve fibres]
  - id: term-myokymia
    title: Myokymia
    summary: Fine involuntary rippling of a muscle, most often one orbicularis, linked to fatigue and caffeine.
    aliases: [eyelid twitch, eye twitch]
    conditionIds: [blepharospasm]
