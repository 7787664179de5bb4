const ProjectBrowserScreen = () => null;

export default ProjectBrowserScreen;
