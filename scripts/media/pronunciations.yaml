# Words that Festival's dictionary lacks or has wrong, in its US phone set. A vowel ends in 1 when stressed, or else 0.
antiviral: ae1 n t iy0 v ay1 r ax0 l
arteritis: aa1 r t er0 ay1 t ih0 s
autofluorescence: ao1 t ow0 f l uh0 r eh1 s ax0 n s
chorioretinopathy: k ao1 r iy0 ow0 r eh1 t ih0 n aa1 p ax0 th iy0
corneal: k ao1 r n iy0 ax0 l
drusen: d r uw1 z ax0 n
ellipsoid: ih0 l ih1 p s oy0 d
epithelial: eh1 p ih0 th iy1 l iy0 ax0 l
epithelium: eh1 p ih0 th iy1 l iy0 ax0 m
exudates: eh1 k s y uw0 d ey0 t s
fluorescein: f l uh0 r eh1 s iy0 n
fornices: f ao1 r n ih0 s iy0 z
fovea: f ow1 v iy0 ax0
hydroxychloroquine: hh ay0 d r aa1 k s iy0 k l ao1 r ax0 k w ih0 n
intraretinal: ih1 n t r ax0 r eh1 t ih0 n ax0 l
ischemia: ih0 s k iy1 m iy0 ax0
ischemic: ih0 s k iy1 m ih0 k
limbal: l ih1 m b ax0 l
macular: m ae1 k y ax0 l er0
methylprednisolone: m eh1 th ax0 l p r eh0 d n ih1 s ax0 l ow0 n
microaneurysms: m ay1 k r ow0 ae1 n y er0 ih0 z ax0 m z
parafoveal: p eh1 r ax0 f ow1 v iy0 ax0 l
photoreceptors: f ow1 t ow0 r ih0 s eh1 p t er0 z
preretinal: p r iy1 r eh1 t ih0 n ax0 l
pseudodendrite: s uw1 d ow0 d eh1 n d r ay0 t
retinopathy: r eh1 t ih0 n aa1 p ax0 th iy0
serous: s ih1 r ax0 s
subretinal: s ah1 b r eh1 t ih0 n ax0 l
tamoxifen: t ax0 m aa1 k s ih0 f eh0 n
