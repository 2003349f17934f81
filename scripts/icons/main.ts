// Regenerates the icons and launch artwork of both platforms from src/assets/logo.svg.
import { writeAndroidResources } from './androidResources';
import { readLogo } from './artwork';
import { writeIosAssets } from './iosAssets';

async function generateIcons(): Promise<void> {
  const logo = readLogo();
  writeAndroidResources(logo);
  await writeIosAssets(logo);
}

generateIcons().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
