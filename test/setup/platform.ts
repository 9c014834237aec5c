import './propertyTests';
