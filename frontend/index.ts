import { registerRootComponent } from "expo";
import { App } from "./src/App";
import { launch } from "./src/stores/launch";

void launch();
registerRootComponent(App);
