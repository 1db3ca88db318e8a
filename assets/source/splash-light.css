.outline-top { stop-color: #FFBE30; }
.outline-bottom { stop-color: #F28A0C; }
