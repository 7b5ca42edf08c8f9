export { default } from "../../components/Shell/AppStack";
