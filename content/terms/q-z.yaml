updated: 2027-01-09
items:
  - id: term-quadrantanopia
    title: Quadrantanopia
    summary: Loss of a quarter of the field. A homonymous upper defect suggests the temporal lobe and a lower one the parietal; either can be occipital.
    aliases: [quadrantanopsia, pie in the sky]
    conditionIds: [homonymous-hemianopia]
  - id: term-recession
    title: Recession
    summary: Weakening an eye muscle by reattaching it farther back on the globe.
    aliases: [muscle recession]
    conditionIds: [esotropia]
  - id: term-red-reflex
    title: Red reflex
    summary: The orange-red glow of the fundus through the pupil. An absent, white or unequal reflex needs referral.
    aliases: [fundal reflex]
    conditionIds: [congenital-cataract, retinoblastoma]
  - id: term-refraction
    title: Refraction
    summary: The bending of light between media; in the clinic, measurement of the lens power that gives the best acuity.
    aliases: [manifest refraction]
  - id: term-relative-afferent-pupillary-defect
    title: Relative afferent pupillary defect
    summary: Dilation of both pupils when a light swings to the affected eye. It indicates asymmetric optic nerve or extensive retinal disease.
    aliases: [swinging flashlight test]
    conditionIds: [optic-neuritis]
  - id: term-resection
    title: Resection
    summary: Tightening an eye muscle by removing a length of it and reattaching it at its insertion.
    aliases: [muscle resection]
    conditionIds: [exotropia]
  - id: term-reticular-pseudodrusen
    title: Reticular pseudodrusen
    summary: Deposits above the retinal pigment epithelium that carry a high risk of late macular degeneration.
    aliases: [subretinal drusenoid deposits]
    conditionIds: [dry-age-related-macular-degeneration]
  - id: term-retina
    title: Retina
    summary: The layered neural tissue that lines the back of the eye and turns light into nerve signals.
  - id: term-retinal-dialysis
    title: Retinal dialysis
    summary: Separation of the retina from the ora serrata, usually after blunt trauma and most often inferotemporal.
    conditionIds: [rhegmatogenous-retinal-detachment]
  - id: term-retinal-nerve-fiber-layer
    title: Retinal nerve fiber layer
    summary: The inner retinal layer of ganglion cell axons on their way to the disc.
    aliases: [retinal nerve fibre layer]
    conditionIds: [primary-open-angle-glaucoma]
  - id: term-retinal-pigment-epithelium
    title: Retinal pigment epithelium
    summary: The cell layer under the photoreceptors that recycles visual pigment, clears outer segments and forms the outer blood-retinal barrier.
  - id: term-retinoscopy
    title: Retinoscopy
    summary: Objective refraction by neutralizing the movement of the fundus reflex with lenses.
    aliases: [skiascopy]
  - id: term-retrobulbar
    title: Retrobulbar
    summary: Behind the globe.
    conditionIds: [orbital-compartment-syndrome]
  - id: term-retroillumination
    title: Retroillumination
    summary: Viewing a structure against light reflected from the iris or fundus.
  - id: term-rhegmatogenous
    title: Rhegmatogenous
    summary: Caused by a full-thickness retinal break.
    conditionIds: [rhegmatogenous-retinal-detachment]
  - id: term-rhodopsin
    title: Rhodopsin
    summary: The visual pigment of rods, made of opsin and 11-cis-retinal, most sensitive near 500 nm.
    aliases: [visual purple]
  - id: term-rod
    title: Rod
    summary: A photoreceptor for dim light, absent from the foveola and most dense about 20 degrees from it.
    aliases: [rods]
  - id: term-rubeosis-iridis
    title: Rubeosis iridis
    summary: New vessels on the iris, usually a response to retinal ischemia.
    aliases: [iris neovascularization]
    conditionIds: [neovascular-glaucoma]
  - id: term-saccade
    title: Saccade
    summary: A rapid conjugate eye movement that brings a new target onto the fovea.
  - id: term-scintillating-scotoma
    title: Scintillating scotoma
    summary: A shimmering, zigzag-edged blind area that expands over minutes in both eyes.
    aliases: [fortification spectrum, teichopsia]
    conditionIds: [migraine-with-aura]
  - id: term-sclera
    title: Sclera
    summary: The white collagen coat of the eye, thinnest just behind the rectus insertions.
    aliases: [white of the eye]
    conditionIds: [scleritis]
  - id: term-scleral-buckle
    title: Scleral buckle
    summary: A silicone element sewn to the sclera to indent it beneath a retinal break.
    conditionIds: [rhegmatogenous-retinal-detachment]
  - id: term-scleral-depression
    title: Scleral depression
    summary: Indenting the eye during indirect ophthalmoscopy to bring the far peripheral retina into view.
    aliases: [scleral indentation]
    conditionIds: [retinal-tear]
  - id: term-scleral-lens
    title: Scleral lens
    summary: A large rigid lens that rests on the conjunctiva and vaults the cornea over a reservoir of saline.
    conditionIds: [keratoconus]
  - id: term-scleral-spur
    title: Scleral spur
    summary: The white ridge just behind the trabecular meshwork, where the ciliary muscle attaches.
  - id: term-scleromalacia-perforans
    title: Scleromalacia perforans
    summary: Painless necrotizing scleral thinning in a white eye, usually in long-standing rheumatoid arthritis.
    conditionIds: [scleritis]
  - id: term-scotoma
    title: Scotoma
    summary: An area of reduced or absent vision surrounded by better vision.
    aliases: [scotomata]
  - id: term-scotopic
    title: Scotopic
    summary: Relating to vision in dim light, mediated by rods.
  - id: term-siderosis
    title: Siderosis
    summary: Iron toxicity from a retained foreign body, with a darker iris, mydriasis, cataract and retinal degeneration.
    aliases: [siderosis bulbi]
    conditionIds: [intraocular-foreign-body]
  - id: term-slit-lamp
    title: Slit lamp
    summary: A binocular microscope with an adjustable beam that cuts an optical section through the eye.
    aliases: [biomicroscope, biomicroscopy]
  - id: term-snowbanking
    title: Snowbanking
    summary: White exudate over the inferior pars plana, often with vitreous snowballs.
    aliases: [snowballs]
    conditionIds: [intermediate-uveitis]
  - id: term-specular-microscopy
    title: Specular microscopy
    summary: Imaging of the corneal endothelium to measure cell density, size and shape.
    aliases: [endothelial cell count]
    conditionIds: [fuchs-endothelial-dystrophy]
  - id: term-sphere
    title: Sphere
    summary: 'Lens power that is equal in every meridian: plus for hyperopia, minus for myopia.'
  - id: term-spherical-equivalent
    title: Spherical equivalent
    summary: The sphere plus half the cylinder.
  - id: term-spontaneous-venous-pulsation
    title: Spontaneous venous pulsation
    summary: Visible pulsing of a vein on the disc, present in 80 to 90% of normal eyes. It tends to stop when intracranial pressure rises.
    conditionIds: [papilledema]
  - id: term-staphyloma
    title: Staphyloma
    summary: An outpouching of thinned eye wall lined by uvea.
    conditionIds: [pathologic-myopia]
  - id: term-stereopsis
    title: Stereopsis
    summary: Depth perception from the disparity between the two eyes' images. Normal is about 40 to 60 seconds of arc or finer.
    aliases: [stereoacuity, depth perception]
  - id: term-strabismus
    title: Strabismus
    summary: Misalignment of the visual axes.
    aliases: [squint, heterotropia]
    conditionIds: [esotropia, exotropia]
  - id: term-stroma
    title: Stroma
    summary: The supporting tissue of a structure. In the cornea, the collagen lamellae that make up 90% of its thickness.
    aliases: [corneal stroma]
    conditionIds: [stromal-corneal-dystrophies]
  - id: term-subhyaloid-hemorrhage
    title: Subhyaloid hemorrhage
    summary: Blood between the retina and the posterior vitreous face, which settles into a boat shape.
    aliases: [preretinal hemorrhage, subhyaloid haemorrhage]
    conditionIds: [proliferative-diabetic-retinopathy]
  - id: term-subluxation
    title: Subluxation
    summary: Partial displacement of the lens, which remains in the pupillary area.
    conditionIds: [ectopia-lentis]
  - id: term-superior-limbic-keratoconjunctivitis
    title: Superior limbic keratoconjunctivitis
    summary: Chronic friction-related inflammation of the upper bulbar conjunctiva and limbus, associated with thyroid disease.
    conditionIds: [thyroid-eye-disease]
  - id: term-suppression
    title: Suppression
    summary: Cortical inhibition of one eye's image to avoid diplopia.
    conditionIds: [amblyopia]
  - id: term-suprachoroidal-hemorrhage
    title: Suprachoroidal hemorrhage
    summary: Bleeding between the choroid and sclera, during or after surgery, with sudden pain, a firm eye and a shallow chamber.
    aliases: [expulsive hemorrhage, suprachoroidal haemorrhage]
  - id: term-symblepharon
    title: Symblepharon
    summary: An adhesion between the palpebral and bulbar conjunctiva.
    conditionIds: [mucous-membrane-pemphigoid, stevens-johnson-syndrome, chemical-injury]
  - id: term-synchysis-scintillans
    title: Synchysis scintillans
    summary: Free cholesterol crystals in liquefied vitreous that settle when the eye is still, usually after hemorrhage.
    aliases: [cholesterolosis bulbi]
  - id: term-synechiae
    title: Synechiae
    summary: Adhesions of the iris to the lens (posterior) or to the angle or cornea (anterior).
    aliases: [synechia, posterior synechiae]
    conditionIds: [anterior-uveitis, chronic-angle-closure-and-narrow-angles]
  - id: term-syneresis
    title: Syneresis
    summary: Liquefaction and collapse of the vitreous gel with age or myopia.
    aliases: [vitreous syneresis]
    conditionIds: [posterior-vitreous-detachment]
  - id: term-tamponade
    title: Tamponade
    summary: Gas or silicone oil placed in the vitreous cavity to seal retinal breaks. Gas rules out flying and nitrous oxide until it is absorbed.
    aliases: [gas bubble, silicone oil]
    conditionIds: [rhegmatogenous-retinal-detachment]
  - id: term-tarsorrhaphy
    title: Tarsorrhaphy
    summary: Joining part of the upper and lower lids to protect the cornea.
    conditionIds: [exposure-keratopathy, neurotrophic-keratitis]
  - id: term-tarsus
    title: Tarsus
    summary: The dense fibrous plate that stiffens each lid, about 10 mm high in the upper and 4 mm in the lower.
    aliases: [tarsal plate]
  - id: term-tear-film
    title: Tear film
    summary: The mucoaqueous layer and its lipid cover, which wet the eye and form its first refracting surface.
    conditionIds: [dry-eye-disease]
  - id: term-tear-meniscus
    title: Tear meniscus
    summary: The strip of tears along the lid margin. A height of 0.2 mm or less suggests aqueous deficiency.
    aliases: [tear lake, tear prism]
    conditionIds: [dry-eye-disease]
  - id: term-tear-osmolarity
    title: Tear osmolarity
    summary: The solute concentration of tears. At least 308 mOsm/L, or a difference over 8 between the eyes, supports dry eye.
    conditionIds: [dry-eye-disease]
  - id: term-telecanthus
    title: Telecanthus
    summary: A wide distance between the medial canthi with a normal distance between the pupils.
  - id: term-tonometry
    title: Tonometry
    summary: Measurement of intraocular pressure by applanation, indentation, rebound or an air puff.
    aliases: [tonometer]
  - id: term-toric-lens
    title: Toric lens
    summary: A lens with different powers in two perpendicular meridians, to correct astigmatism.
    conditionIds: [astigmatism]
  - id: term-trabecular-meshwork
    title: Trabecular meshwork
    summary: The porous tissue in the angle through which most aqueous drains to Schlemm canal.
    aliases: [trabeculum]
    conditionIds: [primary-open-angle-glaucoma]
  - id: term-trabeculectomy
    title: Trabeculectomy
    summary: A guarded fistula under a scleral flap that drains aqueous to a subconjunctival bleb.
    aliases: [trab, filtration surgery]
    conditionIds: [primary-open-angle-glaucoma, blebitis]
  - id: term-trabeculoplasty
    title: Trabeculoplasty
    summary: Laser treatment of the trabecular meshwork to increase outflow.
    conditionIds: [primary-open-angle-glaucoma]
  - id: term-tractional-retinal-detachment
    title: Tractional retinal detachment
    summary: A concave, immobile elevation of the retina pulled up by fibrovascular membranes, without a break.
    conditionIds: [proliferative-diabetic-retinopathy, sickle-cell-retinopathy]
  - id: term-transillumination-defect
    title: Transillumination defect
    summary: A gap in iris pigment that glows red in retroillumination.
    conditionIds: [pigment-dispersion-syndrome, pseudoexfoliation-syndrome]
  - id: term-trichiasis
    title: Trichiasis
    summary: Lashes that grow from a normal position but turn toward the eye.
    aliases: [ingrown eyelashes]
    conditionIds: [entropion-and-trichiasis]
  - id: term-tritan
    title: Tritan
    summary: A blue-yellow color defect of the short-wavelength cone pathway, more often acquired than inherited.
    aliases: [tritanopia, tritanomaly]
    conditionIds: [color-vision-deficiency]
  - id: term-tropia
    title: Tropia
    summary: A manifest deviation, present with both eyes open.
    aliases: [manifest squint]
  - id: term-tube-shunt
    title: Tube shunt
    summary: An implant that drains aqueous through a tube to a plate near the equator.
    aliases: [glaucoma drainage device, Ahmed valve, Baerveldt implant]
    conditionIds: [neovascular-glaucoma]
  - id: term-uvea
    title: Uvea
    summary: 'The vascular middle coat of the eye: iris, ciliary body and choroid.'
    aliases: [uveal tract]
  - id: term-uveoscleral-outflow
    title: Uveoscleral outflow
    summary: Drainage of aqueous through the ciliary muscle to the suprachoroidal space. Prostaglandin analogs increase it.
    aliases: [unconventional outflow]
  - id: term-vascular-sheathing
    title: Vascular sheathing
    summary: White cuffs along retinal vessels, from active vasculitis or old occlusion.
    aliases: [periphlebitis, retinal vasculitis]
    conditionIds: [ocular-sarcoidosis, behcet-disease]
  - id: term-vergence
    title: Vergence
    summary: Movement of the eyes in opposite directions. In optics, the convergence or divergence of light, in diopters.
  - id: term-version
    title: Version
    summary: Movement of both eyes in the same direction.
    aliases: [conjugate gaze]
  - id: term-vertex-distance
    title: Vertex distance
    summary: The gap between the back of a spectacle lens and the cornea, usually 12 to 14 mm. It matters beyond about 4 D.
  - id: term-visual-acuity
    title: Visual acuity
    summary: The finest detail that the eye resolves. 20/20 corresponds to 1 minute of arc.
  - id: term-visual-evoked-potential
    title: Visual evoked potential
    summary: The occipital response to a flash or pattern. A delayed P100 peak suggests demyelination.
    aliases: [visual evoked response]
    conditionIds: [optic-neuritis]
  - id: term-visual-field
    title: Visual field
    summary: 'All that one eye sees while fixating: about 60 degrees up and nasally, 70 down and 100 temporally.'
    aliases: [peripheral vision]
  - id: term-visual-snow
    title: Visual snow
    summary: Continuous fine flickering dots across the whole field of both eyes, with a normal examination.
    conditionIds: [migraine-with-aura]
  - id: term-vitelliform
    title: Vitelliform
    summary: Resembling egg yolk; describes a round yellow subretinal deposit at the macula.
    conditionIds: [best-disease]
  - id: term-vitrectomy
    title: Vitrectomy
    summary: Surgical removal of the vitreous, usually through three pars plana ports.
    conditionIds: [vitreous-hemorrhage, macular-hole-and-vitreomacular-traction, rhegmatogenous-retinal-detachment]
  - id: term-vitreous
    title: Vitreous
    summary: The clear gel of water, collagen and hyaluronan that fills the back of the eye, about 4 mL.
    aliases: [vitreous humor, vitreous humour]
  - id: term-vitreous-base
    title: Vitreous base
    summary: The band across the ora serrata where the vitreous is most firmly attached.
    conditionIds: [retinal-tear]
  - id: term-vitritis
    title: Vitritis
    summary: Inflammatory cells and haze in the vitreous.
    aliases: [vitreitis]
    conditionIds: [intermediate-uveitis, endophthalmitis]
  - id: term-vortex-veins
    title: Vortex veins
    summary: The four or more veins that drain the choroid through the sclera behind the equator.
  - id: term-window-defect
    title: Window defect
    summary: Early angiographic hyperfluorescence through atrophic pigment epithelium that fades without changing size.
    aliases: [transmission defect]
  - id: term-with-the-rule-astigmatism
    title: With-the-rule astigmatism
    summary: Astigmatism with the steepest corneal meridian near vertical, corrected by minus cylinder near axis 180.
    conditionIds: [astigmatism]
  - id: term-xanthelasma
    title: Xanthelasma
    summary: Soft yellow plaques of lipid-laden macrophages in the medial lid skin. About half of patients have dyslipidemia.
  - id: term-xanthopsia
    title: Xanthopsia
    summary: Yellow-tinted vision, classically from digoxin toxicity.
    aliases: [yellow vision]
  - id: term-xerophthalmia
    title: Xerophthalmia
    summary: The eye disease of vitamin A deficiency, from night blindness and conjunctival xerosis to corneal melting.
    aliases: [keratomalacia, vitamin A deficiency]
  - id: term-yoke-muscles
    title: Yoke muscles
    summary: A pair of muscles, one in each eye, that move the eyes in the same direction.
  - id: term-zonules
    title: Zonules
    summary: The fibrillin fibers that suspend the lens from the ciliary body.
    aliases: [zonule of Zinn, suspensory ligament]
    conditionIds: [ectopia-lentis, pseudoexfoliation-syndrome]
