export { default as mark } from '../../assets/mark.png';
