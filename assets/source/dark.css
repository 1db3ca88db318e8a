.outline-bottom { stop-color: #F6EDDF; }
.sky-top { stop-color: #20233D; }
.sky-bottom { stop-color: #474C78; }
.halo { fill: #B9BDE0; opacity: 0.12; }
.far-range { fill: #282B4A; }
.lit-rock-top { stop-color: #7C83BD; }
.lit-rock-bottom { stop-color: #646BA3; }
.shaded-rock { fill: #4A5080; }
