@import './base.css';
@import './controls.css';
@import './cards.css';
@import './pairing.css';
@import './search.css';
